appId: app.sprigday
name: Write a diary entry with the keyboard open
---
- runFlow:
    file: subflows/add-plant.yaml
    env:
      PROMPT_ANSWER: 'Allow'
- scrollUntilVisible:
    element: 'Diary entry'
- tapOn: 'Diary entry'
- tapOn: 'A new leaf, a bud, a worry…'
- inputText: 'The first new frond'
- tapOn: 'Save'
- scrollUntilVisible:
    element: '.*The first new frond.*'
