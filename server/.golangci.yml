version: '2'
run:
  build-tags: [faults]
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - modernize
    - nilerr
    - nolintlint
    - revive
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/**', '!**/internal/testserver/**', '!**/faults/**', '!**/bench/**']
          deny:
            - { pkg: guixa/server/dev, desc: only dev/ and tests may import a fake }
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      - { path: '(_test\.go|^dev/|^faults/|^bench/|/testserver/)', linters: [gosec, bodyclose] }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [guixa/server]
