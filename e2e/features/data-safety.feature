@data-safety
Feature: No word is lost, and none comes back once deleted

  Rule: A failed save says so, changes nothing and keeps the text

    Scenario Outline: A new note
      When the disk is full
      And I <capture> the note "Milk"
      Then a notice says "Couldn't save"
      And the editor holds "Milk"
      And no note is saved
      And the complications and the tile show "No notes"
      When the disk has room again
      And I tap Save
      Then the list shows "Milk"
      And the saved note is "Milk"

      Examples:
        | capture |
        | type    |
        | dictate |

    Scenario: An edit
      Given I am editing the note "Milk"
      When the disk is full
      And I type "shake" at the end
      And I tap Save
      Then a notice says "Couldn't save"
      And the editor holds "Milkshake"
      And the stored files are untouched
      When the disk has room again
      And I tap Save
      Then the note reads "Milkshake"

    Scenario: Words added by voice
      Given I am reading the note "Shopping"
      When the disk is full
      And I tap Add by voice
      And I say "bread"
      Then a notice says "Couldn't save"
      And the editor holds "Shopping bread"
      And the saved note is "Shopping"

    Scenario Outline: A pin, a colour or a delete
      Given I am reading the note "Milk"
      When the disk is full
      And I <begin>
      And I <finish>
      Then a notice says "Couldn't save"
      And the stored files are untouched
      And the watch never ticked
      When the request "open" reaches the running app
      Then the row "Milk" has no marks

      Examples:
        | begin                   | finish     |
        | turn the crown by 60 dp | tap Pin    |
        | tap Colour              | tap Lime   |
        | tap Delete              | tap Delete |

    Scenario: A setting
      When I tap Settings
      And the disk is full
      And I tap Speech service
      Then a notice says "Couldn't save"
      And Speech service is not marked

  Rule: Unsaved words come back after a kill

    Scenario: A failed save, once the disk has room as I leave
      When the disk is full
      And I type the note "Milk"
      Then the editor holds "Milk"
      When the disk has room again
      And the app is hidden
      And the app is killed and opened again
      Then the editor holds "Milk"
      When I tap Save
      Then the list shows "Milk"

    Scenario: An edit, though the app was never hidden
      Given I am editing the note "Milk"
      When I type "shake" at the end
      And "Milkshake" has reached the disk
      And the app is killed and opened again
      Then the editor holds "Milkshake"
      And the saved note is "Milk"

    Scenario: An edit that the keyboard still held when the app was hidden
      Given I am editing the note "Milk"
      When my keyboard holds back "shake" until editing ends
      And the app is hidden
      And the app is killed and opened again
      Then the editor holds "Milkshake"

    Scenario: An interrupted dictation
      When I tap VOICE
      And the watch has heard "call the vet" so far
      And the app is hidden
      Then the watch is not listening
      When the app is killed and opened again
      Then the editor holds "call the vet"
      And no note is saved

    Scenario: An interrupted append, as the note plus the words heard
      Given I am reading the note "Shopping"
      When I tap Add by voice
      And the watch has heard "bread" so far
      And the app is hidden
      And I return to the app
      Then the editor holds "Shopping bread"
      When the app is killed and opened again
      Then the editor holds "Shopping bread"

    Scenario: An offer to keep words that I left unanswered
      When I tap VOICE
      And the watch has heard "call the vet" so far
      And the recogniser fails with network
      And I swipe back
      Then the editor holds "call the vet"
      When the app is killed and opened again
      Then the editor holds "call the vet"

    Scenario: Two drafts, one after the other
      When I tap VOICE
      And the watch has heard "first thought" so far
      And the request "voice" reaches the running app
      And the watch has heard "second thought" so far
      And the app is hidden
      And the app is killed and opened again
      And I tap Save
      Then I see the editor
      When I tap Save
      Then the saved notes are "first thought" and "second thought"
      And I see the list

    Scenario: Not after Save
      Given I am editing the note "Milk"
      When I type "shake" at the end
      And "Milkshake" has reached the disk
      And I tap Save
      And the app is killed and opened again
      Then the list shows "Milkshake"

    Scenario: Not after Discard
      Given I am editing the note "Milk"
      When I type "shake" at the end
      And "Milkshake" has reached the disk
      And I swipe back
      And I tap Discard
      And the app is killed and opened again
      Then the list shows "Milk"
      And no stored file holds "shake"

  Rule: Deleted means gone

    Scenario: The text of a deleted note is in no stored file
      Given the note "Milk"
      When I type the note "Door code 4711"
      And I open "Door code 4711"
      And I delete the note
      Then the list shows "Milk"
      And no stored file holds "4711"
      And the complications and the tile show "Milk"

    Scenario: Nor is its draft
      Given I am editing the note "Door code 4711"
      When I type " or 0815" at the end
      And "0815" has reached the disk
      And I replace the text with ""
      And I tap Save
      And I tap Delete
      Then the list is empty
      And no stored file holds "Door code"
      When the app is killed and opened again
      Then the list is empty

  Rule: A file that cannot be used is never overwritten

    Scenario Outline: A ruined file is set aside and reported, once
      Given the note "Milk"
      And the notes file is <damage>
      Then a notice says "Damaged notes file set aside"
      When I type the note "Rice"
      Then the saved note is "Rice"
      When the app is killed and opened again
      Then the list shows "Rice"
      And there was no notice
      And the damaged file is kept under another name

      Examples:
        | damage   |
        | empty    |
        | not JSON |

    Scenario Outline: The good notes of a damaged file load
      Given the notes "Milk", "Eggs" and "Rice"
      And the notes file is <damage>
      Then a notice says "Damaged notes file set aside. 2 recovered"
      And the list shows <good notes>
      And the damaged file is kept under another name

      Examples:
        | damage                   | good notes        |
        | cut off in its last note | "Milk" and "Eggs" |
        | wrong in its first note  | "Eggs" and "Rice" |

    Scenario: A file from a newer version is left alone, whatever I ask for
      Given the note "Milk"
      And the notes file is from a newer version
      When the request "type" starts the app
      Then the screen says "newer version"
      When I tap Retry
      Then the screen says "newer version"
      And the text input was never opened
      And the stored files are untouched

    Scenario: After a read error nothing is written, and Retry opens the notes
      Given the note "Milk"
      And the disk cannot be read
      Then the screen says "Couldn't open your notes."
      And the stored files are untouched
      When the disk answers
      And I tap Retry
      Then the list shows "Milk"
