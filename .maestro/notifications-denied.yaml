appId: app.sprigday
name: Show the banner and the due badge when notifications are denied
---
- runFlow:
    file: subflows/add-plant.yaml
    env:
      PROMPT_ANSWER: 'Don.t [Aa]llow'
- tapOn: 'Back'
- assertVisible: 'Notifications are off.*'
- assertVisible: '.*water today.*'
