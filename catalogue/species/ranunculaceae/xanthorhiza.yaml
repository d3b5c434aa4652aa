species:
  - id: 717
    latin: Xanthorhiza simplicissima
    name: Yellowroot
    other_names: [Shrub yellowroot, Brook feather]
    synonyms: [Xanthorhiza apiifolia]
    states: AL FL GA KY LA MS NC OH SC TN TX VA WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 3], spread: 2.2}
    leaf: {type: [pinnate, bipinnate], pinnae: [3, 5], arrangement: [alternate, whorled], persistence: deciduous, length_in: [4, 10], leaflets: [3, 5], leaflet_in: 2, outline: [ovate, diamond, lance], ratio: 1.7, margin: [coarse, double], tip: [acute, taper], base: wedge, color: green, underside: green, autumn: wine, details: [clustered, glossy]}
    flower: {color: [wine, purple, brown, yellow-green], type: star, size_in: 0.25, cluster: panicle, petals: 5, posture: hanging, details: loose}
    fruit: {type: follicles, color: [tan, yellow-green], size_in: 0.15, cluster: raceme, posture: hanging}
    bark: {color: gray-brown, inner: yellow, twig: tan}
    account:
      look_for: Knee-high, unbranched woody stems, each topped by a tuft of celerylike leaves, carpeting a creek bank.
      description: A rare thing, a shrub in the buttercup family. Its bright yellow runners knit sandy banks together and show wherever a flood has cut into the colony. It is most plentiful in the southern Appalachians and Piedmont, and has escaped from gardens in New England.
      size: From 1 to 3 ft tall, with stems no thicker than a pencil.
      leaves: Alternate but crowded at the top, 4 to 10 in long, usually with five jaggedly cut leaflets, sometimes divided again. They turn gold, bronze or purple.
      flowers: Brownish purple or sometimes yellowish stars ¼ in wide, in thin, drooping sprays just under the unfolding leaves from March to May.
      fruit: Little whorls of inflated, yellowish, one-seeded pods, each about ⅛ in long.
      bark: Gray-brown and ringed with leaf scars, vivid yellow underneath.
      twigs: Each stem ends in a single long, pointed bud.
      habitat: Shaded stream banks, gravel bars and damp ravines.
    similar:
      Toxicodendron radicans: Poison ivy carpets the same banks, but always has three leaflets with few teeth.
      Acer negundo: Seedlings have similar leaflets, but their leaves are paired on green stems.
