name: iOS build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ios-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    name: Build the app and the share extension
    runs-on: macos-26
    timeout-minutes: 60
    env:
      EXPO_NO_TELEMETRY: '1'
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npm run check:ios
      - run: pod install
        working-directory: ios
      - name: Build without signing
        run: >-
          xcodebuild build -quiet
          -workspace ios/Quipbox.xcworkspace
          -scheme Quipbox
          -configuration Release
          -destination 'generic/platform=iOS'
          -derivedDataPath ios/build/DerivedData
          CODE_SIGNING_ALLOWED=NO
      - name: Confirm that the app holds its bundle and the extension
        working-directory: ios/build/DerivedData/Build/Products/Release-iphoneos/Quipbox.app
        run: |
          test -f main.jsbundle
          test -f PlugIns/ShareExtension.appex/ShareExtension
