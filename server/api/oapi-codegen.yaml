package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Keeps the schemas that no route names, such as LiveEvent.
  skip-prune: true
