@framed-page
Feature: The preview page around the watch

  Background:
    Given the framed preview

  Scenario: The speech box is played, and saved
    When I put "Buy oat milk" in the speech box
    And I tap VOICE
    Then the list shows "Buy oat milk"
    And the tile shows "Buy oat milk"

  Scenario: The speech box can end in an error
    When I put "vet" in the speech box
    And I have the speech end in "Network error"
    And I tap VOICE
    Then the screen says "no connection" and "vet"

  Scenario: The controls refuse the microphone and fill the disk
    When I set "Microphone" to "Deny"
    And I set "Disk" to "Full"
    And I tap VOICE
    Then the screen says "Microphone needed"
    When I tap Type instead
    And I enter "Milk"
    Then a notice says "Couldn't save"

  Scenario: The controls size the screen, turn the crown and swipe back
    Given 10 numbered notes
    When I set "Size, dp" to "192"
    Then the watch screen is 192 dp wide
    When I roll the mouse wheel over the watch
    Then the screen is scrolled by 100 dp
    When I press the button "Turn the crown up"
    Then the screen is scrolled by 48 dp
    When I press the button "Swipe back"
    Then the watch shows its face

  Scenario: Each form of the Pinned note complication, and the tile, show the note and open it
    Given the note "Shopping list\nMilk"
    Then the short Pinned note complication shows "Shoppi…"
    And the long Pinned note complication shows "Shopping list Milk"
    And the tile shows "Shopping list Milk"
    When I tap the short Pinned note complication
    Then the note reads "Shopping list\nMilk"
    When I swipe back
    And I tap the long Pinned note complication
    Then the note reads "Shopping list\nMilk"
    When I swipe back
    And I tap the tile
    Then the note reads "Shopping list\nMilk"

  Scenario: Each form of the Quick note complication starts a note
    Then the short Quick note complication shows "+ NOTE"
    When I tap the short Quick note complication
    And I enter "Milk"
    And I tap the icon Quick note complication
    And I enter "Eggs"
    Then the list shows "Eggs" and "Milk"

  Scenario: With no notes the surfaces say so, and a tap starts one
    Then the short Pinned note complication shows "No notes"
    And the long Pinned note complication shows "No notes"
    And the tile shows "No notes"
    When I tap the tile
    And I enter "Milk"
    Then the short Pinned note complication shows "Milk"

  Scenario: The tile dictates a note in one tap
    When I put "keys" in the speech box
    And I tap the VOICE button of the tile
    Then the list shows "keys"
