#!/bin/bash
# An Xcode build phase. It fails a Release build and names each invalid setting.

if [[ "$CONFIGURATION" != Release ]]; then
  exit 0
fi

exit_code=0

report_error() {
  echo "error: $1. See docs/releasing.md." >&2
  exit_code=1
}

for setting_name in POTLI_API_URL POTLI_BUGSNAG_API_KEY POTLI_APPLE_TEAM_ID; do
  if [[ -z "${!setting_name}" ]]; then
    report_error "$setting_name is not set"
  fi
done

if [[ -n "$POTLI_API_URL" && "$POTLI_API_URL" != https://* ]]; then
  report_error "POTLI_API_URL must start with https://"
fi

exit "$exit_code"
