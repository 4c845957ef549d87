version: '2'
run:
  allow-parallel-runners: true
  build-tags: [system]
linters:
  default: standard
  enable: [bodyclose, copyloopvar, errorlint, intrange, nilerr, unconvert, usestdlibvars]
formatters:
  enable: [gofmt]
