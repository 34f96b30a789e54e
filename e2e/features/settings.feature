@settings
Feature: Settings and the dictation language

  Scenario: About names the version, and says where notes and speech go
    When I tap Settings
    Then the version of the app is shown
    And the screen says "Your notes stay on the watch." and "the watch's own speech service"

  Scenario: A German watch dictates in German until I choose French, which lasts
    Given the watch language is "de-DE"
    When I tap VOICE
    Then the watch is listening in the watch language
    And the screen says "German"
    When I tap Cancel
    And I tap Settings
    And I tap Language
    Then Follow watch language is marked
    And the screen says "Now German"
    When I choose the language "fr-FR"
    Then I see the settings
    And the screen says "French"
    When the app is killed and opened again
    And I tap VOICE
    Then the watch is listening in "fr-FR"
    And the screen says "French"

  Scenario: The chosen language is marked and on top, and I can follow the watch again
    Given I have chosen the language "ja-JP"
    When I tap Settings
    And I tap Language
    Then the first language is "ja-JP", and it alone is marked
    When I tap Follow watch language
    Then I see the settings
    When I swipe back
    And I tap VOICE
    Then the watch is listening in the watch language

  Scenario: An empty language list does not stop my language from being tried
    Given I have chosen the language "fr-FR"
    And the speech service lists no languages
    When I tap VOICE
    Then the watch is listening in "fr-FR"
    And there was no notice

  Scenario: With an empty list the picker offers the watch's language and common ones
    Given the watch language is "fi-FI"
    And the speech service lists no languages
    When I tap Settings
    And I tap Language
    Then the language "fi-FI" is on offer
    And the language "de-DE" is on offer

  Scenario: A language that is gone falls back to the watch's, with a notice
    Given I have chosen the language "fr-FR"
    And the speech service lists "en-US" and "de-DE"
    When I tap VOICE
    Then the watch is listening in the watch language
    And a notice says "Language unavailable"
    And the screen says "English (US)"

  Scenario Outline: Tags match whatever their spelling
    Given I have chosen the language "<chosen>"
    And the speech service lists "en-US", "<listed>" and "<also listed>"
    When I tap VOICE
    Then the watch is listening in "de-DE"
    And there was no notice
    When I tap Language
    Then the languages on offer are "Deutsch, German (Germany)" and "English, United States"
    And the first language is "de-DE", and it alone is marked

    Examples:
      | chosen | listed | also listed |
      | de-DE  | de_DE  | de-de       |
      | de_de  | de-DE  | DE-DE       |

  Scenario: The language on the listening screen opens the picker, and listening goes on in the new one
    When I tap VOICE
    And I tap Language
    Then I see the language picker
    And the watch is not listening
    When I choose the language "de-DE"
    Then the watch is listening in "de-DE"

  Scenario: Changing the language loses no word that was heard
    When I tap VOICE
    And the watch has heard "call the vet" so far
    And I tap Language
    And I choose the language "de-DE"
    And I tap Keep words
    Then the saved note is "call the vet"

  Scenario: The language error opens the picker
    When I tap VOICE
    And the recogniser fails with language_unsupported
    And I tap Language
    And I choose the language "en-GB"
    Then the watch is listening in "en-GB"

  Scenario: All of 100 languages can be reached
    Given the speech service lists 100 languages
    When I tap Settings
    And I tap Language
    Then the crown leads past all 100 languages

  Scenario: A few letters find one of 100 languages
    Given the speech service lists 100 languages
    When I tap Settings
    And I tap Language
    And I tap Find
    And I enter "dutch (bel"
    Then the languages on offer are "Nederlands, Dutch (Belgium)"
    When I choose the language "nl-BE"
    Then I see the settings
    And the screen says "Dutch"
