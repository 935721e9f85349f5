# Builds modules/synth with Nitro's core for Linux, as a program that the tests control.
cmake_minimum_required(VERSION 3.22)
project(driver CXX)

set(CMAKE_CXX_STANDARD 20)
get_filename_component(ROOT "${CMAKE_SOURCE_DIR}/../../.." ABSOLUTE)
set(JSI "${ROOT}/node_modules/react-native/ReactCommon/jsi")
set(NITRO "${ROOT}/node_modules/react-native-nitro-modules/cpp/core")
set(GENERATED "${ROOT}/modules/synth/nitrogen/generated/shared/c++")

find_package(nlohmann_json REQUIRED)
find_package(Threads REQUIRED)
find_package(ZLIB REQUIRED)
find_library(ONNX_RUNTIME_LIBRARY onnxruntime REQUIRED)
find_path(ONNX_RUNTIME_HEADERS onnxruntime_cxx_api.h PATH_SUFFIXES onnxruntime/core/session REQUIRED)

# Gradle and CocoaPods also present Nitro's headers as one flat directory.
file(GLOB_RECURSE NITRO_HEADERS "${NITRO}/*.hpp")
file(COPY ${NITRO_HEADERS} DESTINATION include/NitroModules)
file(GLOB_RECURSE NITRO_SOURCES "${NITRO}/*.cpp")
add_library(nitro STATIC ${NITRO_SOURCES} "${JSI}/jsi/jsi.cpp" NitroPlatform.cpp)
set_target_properties(nitro PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
target_compile_definitions(nitro PUBLIC NDEBUG)
target_compile_options(nitro PRIVATE -w)
target_include_directories(nitro SYSTEM PUBLIC
  "${CMAKE_BINARY_DIR}/include" "${CMAKE_BINARY_DIR}/include/NitroModules" "${JSI}"
)

file(GLOB SYNTH_SOURCES "${ROOT}/modules/synth/cpp/*.cpp" "${GENERATED}/*.cpp")
add_executable(driver Driver.cpp ${SYNTH_SOURCES})
target_compile_options(driver PRIVATE -Wall -Wextra -Werror)
target_include_directories(driver PRIVATE "${ROOT}/modules/synth/cpp")
target_include_directories(driver SYSTEM PRIVATE "${GENERATED}" "${ONNX_RUNTIME_HEADERS}")
# conda-forge's library needs the newer libstdc++ that is installed beside it.
target_link_directories(driver PRIVATE "${CMAKE_PREFIX_PATH}/lib")
target_link_libraries(driver
  nitro nlohmann_json::nlohmann_json Threads::Threads ZLIB::ZLIB "${ONNX_RUNTIME_LIBRARY}"
)
