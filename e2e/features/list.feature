@list
Feature: The list of notes

  Scenario: Pinned notes come first, and each row shows and speaks its marks
    Given these notes:
      | text       | pinned | colour | minutes old |
      | Plain      |        |        | 5           |
      | Coloured   |        | sky    | 10          |
      | Old pin    | yes    | lime   | 40          |
      | Recent pin | yes    |        | 30          |
    Then the list shows "Recent pin", "Old pin", "Plain" and "Coloured"
    And the row "Recent pin" has a pin
    And the row "Coloured" has a sky dot
    And the row "Plain" has no marks
    And the row "Old pin" is spoken as "Old pin, 40 min ago, Pinned, Lime"

  Scenario Outline: A long title shows its beginning, in either direction of writing
    Given the note "<first word> <rest>"
    Then the first row shows the word "<first word>"

    Examples:
      | first word | rest                              |
      | Call       | the plumber about the kitchen tap |
      | להתקשר     | לאינסטלטור בקשר לברז במטבח היום   |

  Scenario: Times stay current, also after the list was covered or hidden
    Given it is noon
    And these notes:
      | text     | minutes old |
      | Future   | -600        |
      | Fresh    | 0           |
      | Last day | 1500        |
    Then the row "Future" says "now"
    And the row "Fresh" says "now"
    And the row "Last day" says "yesterday"
    When 5 minutes pass
    Then the row "Fresh" says "5 min ago"
    When I open "Fresh"
    And 10 minutes pass
    And I swipe back
    Then the row "Fresh" says "15 min ago"
    When the app is hidden
    And 120 minutes pass
    And I return to the app
    Then the row "Fresh" says "2 h ago"

  Scenario: 20,000 notes scroll with few rows mounted, and Settings comes last
    Given 20000 numbered notes
    Then the row "Note 1" is in view
    And fewer than 40 rows are mounted
    And the scroll indicator is shown
    When I turn the crown to the end
    Then the row "Note 20000" is in view
    And Settings is in view
    And fewer than 40 rows are mounted
    When I turn the crown to note 10000
    Then the row "Note 10000" is in view
    And fewer than 40 rows are mounted
