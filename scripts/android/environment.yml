# The Kotlin tools of `npm run check:android`. They need no Android SDK.
name: askance-kotlin
channels:
  - conda-forge
dependencies:
  - kotlin=2.3.20
  - ktlint=1.8.0
