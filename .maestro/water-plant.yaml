appId: app.sprigday
name: Add a plant, water it and keep the result over a restart
---
- runFlow:
    file: subflows/add-plant.yaml
    env:
      PROMPT_ANSWER: 'Allow'
- tapOn: 'Back'
- assertVisible: '1 plant needs water.*'
- tapOn: 'Watered, Fern A'
- assertVisible: 'Nothing needs water.*'

- stopApp
- launchApp
- assertVisible: 'Watered, Fern A'
- assertVisible: 'Nothing needs water.*'
