#!/usr/bin/env bash
# Renders the PNG files in apps/mobile/assets from icon.svg. Needs rsvg-convert, from librsvg.
set -euo pipefail
cd "$(dirname "$0")/../apps/mobile/assets"

stylesheet_path=$(mktemp)
trap 'rm "$stylesheet_path"' EXIT

# Draws the icon at icon_size in the centre of a 1024 × 1024 image.
render_icon() {
  local output_path=$1 icon_size=$2 stylesheet=$3
  local margin=$(((1024 - icon_size) / 2))
  echo "$stylesheet" >"$stylesheet_path"
  rsvg-convert icon.svg --output "$output_path" --stylesheet "$stylesheet_path" \
    --width "$icon_size" --height "$icon_size" --left "$margin" --top "$margin" --page-width 1024 --page-height 1024
}

render_icon icon.png 1024 ''
# Android masks its icons and its splash image to a circle of about two thirds of their width.
render_icon android-foreground.png 720 '#background { display: none }'
render_icon android-monochrome.png 720 '#background { display: none } #light > * { fill: #FFF }'
render_icon splash-light.png 800 '#background { clip-path: url(#tile) }'
render_icon splash-dark.png 1024 '#background { display: none }'
