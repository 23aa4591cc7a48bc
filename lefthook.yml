# Opt in with `npx lefthook install`.
no_auto_install: true

pre-commit:
  jobs:
    - name: biome
      run: npx biome check --write --no-errors-on-unmatched --files-ignore-unknown=true {staged_files}
      stage_fixed: true
