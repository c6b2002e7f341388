appId: app.ginnel
name: A pint at 4.5% is logged as 2.6 units
---
- runFlow: subflows/launch.yaml
- tapOn: Drinks
- tapOn: Log a drink
- tapOn: ABV
- eraseText
- inputText: '4.5'
- tapOn: Save drink
- assertNotVisible: Save drink
- assertVisible: '.*2\.6 units.*'
