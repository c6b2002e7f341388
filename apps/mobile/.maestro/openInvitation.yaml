appId: app.ginnel
name: A link opens the preview of a shared crawl
---
- runFlow: subflows/launch.yaml
- openLink: ginnel://join/H4WQ9D
# iOS asks before it opens the first link.
- tapOn:
    text: Open
    optional: true
- assertVisible: Birthday crawl
- assertVisible: Join
