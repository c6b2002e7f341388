appId: app.ginnel
name: A favourite survives a restart
---
- runFlow: subflows/launch.yaml
- tapOn: 'The Crown, .*'
- tapOn: Favourite
- stopApp
- launchApp
- tapOn: My Pubs
- assertVisible: 'The Crown, .*'
