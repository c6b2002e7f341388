appId: app.ginnel
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions:
      all: allow
- setLocation:
    latitude: '53.797418'
    longitude: '-1.543794'
- tapOn: 'Yes'
- tapOn: Allow location
- assertVisible: '\d+ pubs near you'
