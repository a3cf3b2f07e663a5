#!/bin/sh
# Xcode's "Bundle React Native code and images" phase runs this after sourcing .xcode.env.
set -e

if [ "$CONFIGURATION" = Release ]; then
  case "$TALLYJAR_API_URL" in
    https://?*) ;;
    *)
      echo "error: TALLYJAR_API_URL must be an https URL, received \"$TALLYJAR_API_URL\"" >&2
      exit 1
      ;;
  esac
  mkdir -p "$(dirname "$SOURCEMAP_FILE")"
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
