# Starts from a fresh install and ends on the detail screen of "Fern A".
appId: app.sprigday
---
- launchApp:
    clearState: true
    permissions:
      all: unset
- assertVisible: 'No plants yet'
- tapOn: 'Add plant'
- tapOn: 'What do you call it\?'
- inputText: 'Fern A'
- tapOn: 'Save'
# The first saved plant asks for the notification permission.
- runFlow:
    when:
      visible: 'Don.t [Aa]llow'
    commands:
      - tapOn: ${PROMPT_ANSWER}
- extendedWaitUntil:
    visible: '.*Next watering.*'
    timeout: 10000
