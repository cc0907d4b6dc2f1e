package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # No operation references the payloads of stream events.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [VND, HS]
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
