appId: app.ginnel
name: Without location, a town lists its pubs
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- tapOn: 'Yes'
- tapOn: Not now
- tapOn: Choose a town
- inputText: Leeds
- pressKey: Enter
- assertVisible: '\d+ pubs near Leeds'
