#!/bin/sh
# An Xcode build phase. Config.xcconfig puts the settings of .env into its environment.
set -eu

for setting_name in API_URL GOOGLE_MAPS_IOS_KEY LINK_HOST; do
  if [ -z "$(printenv "$setting_name")" ]; then
    echo "error: $setting_name is not set: copy apps/mobile/.env.example to .env" >&2
    exit 1
  fi
done

if [ "$CONFIGURATION" = Release ] && [ "${API_URL#https://}" = "$API_URL" ]; then
  echo "error: API_URL must use https in a release build, got $API_URL" >&2
  exit 1
fi
