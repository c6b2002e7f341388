appId: app.ginnel
name: A planned crawl keeps its progress through a restart
---
- runFlow: subflows/launch.yaml
- tapOn: Crawls
- tapOn: Plan one for me
- tapOn: Start
- assertVisible: Stop 1 of 4
- tapOn: Arrived
- assertVisible: Stop 2 of 4
- stopApp
- launchApp
- assertVisible: '.*Stop 2 of 4.*'
