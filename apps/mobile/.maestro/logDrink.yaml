appId: app.ginnel
name: A pint at 4.5% is logged as 2.6 units
---
- runFlow: subflows/launch.yaml
- tapOn: Drinks
- tapOn: Log a drink
# The field's caption has the same text as its input.
- tapOn:
    text: ABV
    below: ABV
- inputText: '4.5'
- tapOn: Save drink
- assertNotVisible: Save drink
- assertVisible: '.*2\.6 units.*'
