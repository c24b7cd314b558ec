# Links the APE TurboModule, so that the tests decode through the same glue as a phone.
set(REACT_COMMON "${PROJECT_ROOT}/node_modules/react-native/ReactCommon")
set(APE_DIRECTORY "${PROJECT_ROOT}/modules/ape-decoder")
file(GLOB APE_SOURCES CONFIGURE_DEPENDS
  "${APE_DIRECTORY}/core/*.cpp" "${APE_DIRECTORY}/turbo-module/*.cpp")

add_library(ape_decoder STATIC
  ${APE_SOURCES}
  ape_decoder_binding.cpp
  "${REACT_COMMON}/react/bridging/LongLivedObject.cpp"
  "${REACT_COMMON}/react/nativemodule/core/ReactCommon/TurboModule.cpp")
target_compile_options(ape_decoder PRIVATE -O2 -fPIC)
target_compile_definitions(ape_decoder PRIVATE NDEBUG)
target_include_directories(ape_decoder PRIVATE
  include
  "${APE_DIRECTORY}/turbo-module"
  "${REACT_COMMON}"
  "${REACT_COMMON}/callinvoker"
  "${REACT_COMMON}/jsi"
  "${REACT_COMMON}/react/nativemodule/core")
target_link_libraries(native_audio_host PRIVATE ape_decoder)
