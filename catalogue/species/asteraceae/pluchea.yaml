species:
  - id: 111
    latin: Pluchea sericea
    name: Arrowweed
    other_names: [Cachanilla]
    synonyms: [Tessaria sericea]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [3, 16], spread: 0.9, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.5, 2], outline: [lance, linear, elliptic], ratio: 5.5, margin: entire, tip: acute, base: wedge, veins: faint, stalk: 0, color: silver, underside: [white-felt, hairy], scent: faint}
    flower: {color: [pink, lavender, purple], type: brush, size_in: 0.28, cluster: flat}
    fruit: {type: tuft, color: [tan, white], size_in: 0.25, cluster: flat}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: Dense stands of straight, upright stems clothed in silvery leaves, near desert water.
      description: Arrowweed spreads from its roots into thickets too close to walk through. Native peoples of the Colorado River used the shafts for arrows, thatch and granaries. In Death Valley, wind-carved clumps form the Devil's Cornfield.
      size: Generally 3 to 10 ft tall, up to 16 ft on riverbanks.
      leaves: Alternate, evergreen and stalkless, ½ to 2 in long, narrowly pointed and silky on both faces.
      flowers: Rosy to lavender rayless heads about ¼ in long, in small clusters at the stem tips, mostly from March to July.
      fruit: Minute seeds with dull white bristles, the heads drying tan.
      bark: Thin, smooth and grayish brown.
      twigs: Slender, willowy and gray-silky, angled steeply upward.
      habitat: River terraces, springs, canal banks and salty flats with shallow groundwater.
    similar:
      Salix exigua: Has much longer leaves, and catkins instead of pink heads.
      Baccharis salicifolia: Leaves are longer, green and sticky.
