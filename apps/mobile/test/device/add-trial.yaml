# The main job, for Maestro. NOT YET RUN: no device or simulator has run this flow.
appId: app.betimes.Betimes
name: Add a trial and see its next reminder
---
- launchApp:
    clearState: true
    permissions:
      notifications: unset
- assertVisible: No deadlines yet
- tapOn: Add deadline
# The title has the focus when the editor opens.
- inputText: Film club
- tapOn: 7 days
- tapOn: Save
- tapOn: Allow
# A row's label and value can be read as one text.
- assertVisible: Next reminder.*
