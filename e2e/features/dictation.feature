@dictation
Feature: Dictating a note

  Scenario: Partial results replace each other, and the final one is saved with no further tap
    When I tap VOICE
    Then the listening indicator moves
    And the screen says "English (US)"
    When the watch has heard "buy" so far
    Then the transcript reads "buy"
    When the watch has heard "buy oat" so far
    Then the transcript reads "buy oat"
    When I say "buy oat milk"
    Then the list shows "buy oat milk"
    And the saved note is "buy oat milk"
    And the watch ticked once
    And the watch is not listening
    And speech was never allowed to leave the watch

  Scenario: The same final result twice makes one note
    When I dictate the note "buy oat milk"
    And a late final result "buy oat milk" arrives
    Then I see the list
    And the saved note is "buy oat milk"

  Scenario: A blank final result saves the last partial one
    When I tap VOICE
    And the watch has heard "keys" so far
    And I say " "
    Then the saved note is "keys"

  Scenario: A blank final result alone is no speech
    When I dictate the note ""
    Then the screen says "No speech heard."
    And no note is saved

  Scenario: Whatever arrives after Cancel is ignored, and the next dictation works
    When I tap VOICE
    And the watch has heard "never" so far
    And I tap Cancel
    Then the watch is not listening
    When a late final result "never mind" arrives
    And a late error arrives
    Then the list is empty
    And there was no notice
    When I dictate the note "keys"
    Then the saved note is "keys"
    And no stored file holds "never"

  Scenario: Done with no final result saves the last partial one
    When I tap VOICE
    And the watch has heard "gate twelve" so far
    And I tap Done
    Then the saved note is "gate twelve"
    And the watch is not listening

  Scenario: A final result after Done is the one that is saved
    When I tap VOICE
    And the watch has heard "gate twelve" so far
    And I tap Done
    And a late final result "Gate 12" arrives
    Then the saved note is "Gate 12"

  Scenario Outline: Two quick taps start one listening
    When I <tap twice>
    Then the watch is listening
    And listening was started once
    And I was asked for the microphone once
    When I say "keys"
    Then the list shows "keys"

    Examples:
      | tap twice                                    |
      | double-tap VOICE                             |
      | tap VOICE twice before the screen can change |

  Scenario: A double tap on Add by voice does not end the listening that it starts
    Given I am reading the note "Milk\nEggs"
    When I tap Add by voice
    Then the watch is listening
    When I tap Cancel
    And I tap Add by voice, and the same spot again as the screen changes
    Then the watch is listening
    And the screen says "Listening…"

  Scenario Outline: The newest words stay in view
    Given a 192 dp watch at font scale <scale>
    When I tap VOICE
    And the watch has heard "<words>" so far
    Then the transcript ends with "<end>", in view

    Examples:
      | scale | words                            | end         |
      | 1     | [40 × and then some ]kitchen tap | kitchen tap |
      | 1.3   | [40 × 明天要去超市]买牛奶        | 买牛奶      |

  Scenario: A dictated note is in view below many pinned ones
    Given 60 pinned notes
    When I dictate the note "Milk"
    Then the row "Milk" is in view

  Scenario: After a pause, one tap goes on into the same note
    When I dictate the note "call the vet"
    Then a notice says "Saved"
    When I tap Add more
    And I say "about Friday"
    Then the saved note is "call the vet about Friday"

  Scenario: A dictated note over the limit is cut, with a notice
    When I dictate the note "[2100 × a]"
    Then a notice says "Cut to 2,000 characters"
    And the saved note is "[2000 × a]"

  Rule: The microphone is asked for only when it is needed

    Scenario: Listening starts once the prompt is granted, and is not asked for again
      When I tap VOICE
      Then the watch is listening
      And I was asked for the microphone once
      When the app is killed and opened again
      And I tap VOICE
      Then the watch is listening
      And I was never asked for the microphone

    Scenario: After a refusal I can open the settings, and the next tap works once it is granted
      Given I will refuse the microphone
      When I tap VOICE
      And I tap Open settings
      Then the system settings were opened once
      When I tap Close
      And I dictate the note "keys"
      Then the saved note is "keys"

    Scenario: A microphone that is taken away is asked for again
      When I dictate the note "keys"
      And the microphone is taken away in the system settings
      And I will refuse the microphone
      And I tap VOICE
      Then the screen says "Microphone needed for voice notes."
      And I was asked for the microphone twice
      And listening was started once

  Rule: An error saves nothing by itself, and offers a way forward

    Scenario Outline: Each error has its own message
      When I tap VOICE
      And the recogniser fails with <error>
      Then the screen says "<message>"
      And I am offered Type instead
      And I am not offered Keep words
      And no note is saved
      When I tap Try again
      And I say "keys"
      Then the saved note is "keys"

      Examples:
        | error                | message                            |
        | no_match             | No speech heard.                   |
        | no_recogniser        | No speech recogniser               |
        | language_unsupported | Language not supported.     |
        | permission           | Microphone needed for voice notes. |
        | busy                 | The microphone is busy.            |
        | network              | no connection                      |
        | failed               | Dictation failed.                  |

    Scenario: One tap keeps what was heard before an error
      When I tap VOICE
      And the watch has heard "call the vet" so far
      And the recogniser fails with network
      Then the screen says "no connection" and "call the vet"
      And no note is saved
      When I tap Keep words
      Then the list shows "call the vet"

    Scenario: I can type instead
      When I tap VOICE
      And the recogniser fails with no_match
      And I tap Type instead
      And I enter "keys"
      Then the list shows "keys"

    Scenario: Typing instead starts from the words that were heard
      When I tap VOICE
      And the watch has heard "call the vet" so far
      And the recogniser fails with network
      And I tap Type instead
      Then the editor holds "call the vet"

    Scenario: A swipe back offers to keep the words, and Discard drops them
      When I tap VOICE
      And the watch has heard "call the vet" so far
      And I swipe back
      Then I am offered Keep words
      And the watch is not listening
      When I tap Discard
      Then the list is empty
      And no stored file holds "call the vet"

    Scenario: A swipe back before any word just leaves
      When I tap VOICE
      Then the watch is listening
      When I swipe back
      Then the list is empty
      And the watch is not listening

  Rule: No speech can leave the watch until I have chosen that

    Scenario: The watch speech service is used only once chosen, and unasked from then on
      When I tap VOICE
      And the recogniser fails with no_recogniser
      Then the screen says "may send speech online"
      And speech was never allowed to leave the watch
      And the system speech screen was never opened
      When I tap Use watch speech service
      And I say "keys"
      Then the saved note is "keys"
      And speech was allowed to leave the watch once
      When the app is killed and opened again
      And I tap VOICE
      Then the watch is listening
      And speech was allowed to leave the watch once

    Scenario: With that service missing too, the system speech screen is used, in my language
      Given I have allowed the watch speech service
      And I have chosen the language "fr-FR"
      When I tap VOICE
      And the recogniser fails with no_recogniser
      Then the system speech screen was opened in "fr-FR"
      When I say "acheter du pain" to the system speech screen
      Then the list shows "acheter du pain"

    Scenario: It does not go on to that screen once words were heard
      Given I have allowed the watch speech service
      When I tap VOICE
      And the watch has heard "call the vet" so far
      And the recogniser fails with no_recogniser
      Then I am offered Keep words
      And the system speech screen was never opened

    Scenario: The switch in Settings starts off, and takes the choice back
      When I tap Settings
      Then Speech service is not marked
      When I tap Speech service
      Then Speech service is marked
      When I tap Speech service
      Then Speech service is not marked
      When I swipe back
      And I tap VOICE
      Then the watch is listening
      And speech was never allowed to leave the watch

  Rule: Voice adds to a note

    Scenario: A list gains a line
      Given I am reading the note "Milk\nEggs"
      When I tap Add by voice
      And I say "bread"
      Then the note reads "Milk\nEggs\nbread"
      And their longer line is "Milk Eggs bread"

    Scenario: Only what fits is added, and then nothing more can be
      Given I am reading the note "[1995 × a]"
      When I tap Add by voice
      And I say "bread and butter"
      Then a notice says "Note is full"
      And the saved note is "[1995 × a] brea"
      And Add by voice is disabled
      And Add by voice is spoken as "Add by voice, disabled: note is full"

    Scenario: Cancel leaves the note as it was
      Given I am reading the note "Shopping"
      When I tap Add by voice
      And the watch has heard "bread" so far
      And I tap Cancel
      Then the note reads "Shopping"
      And "Shopping" does not count as changed
