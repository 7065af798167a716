cmake_minimum_required(VERSION 3.13)

project(appmodules)

# A .cpp file directly in this directory would replace React Native's default OnLoad.cpp.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

target_sources(${CMAKE_PROJECT_NAME} PRIVATE clock/TimeZoneCache.cpp)
