# The tools of `npm run check:native`, which expects them in .cache/native-tools.
channels:
  - conda-forge
dependencies:
  - ast-grep=0.41
  - clang-format=22
  - ktlint=1.8
  - nlohmann_json=3
  - onnxruntime-cpp=1.24.2
