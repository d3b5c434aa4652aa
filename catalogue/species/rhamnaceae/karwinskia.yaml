species:
  - id: 742
    latin: Karwinskia humboldtiana
    name: Coyotillo
    other_names: [Tullidora]
    states: TX
    frequency: common
    caution:
      poison: The berries, seeds and leaves are extremely poisonous, causing paralysis that may begin days or weeks later and can kill.
    plant: {habit: shrub, form: bushy, height_ft: [2, 10], spread: 1.1}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [1, 3], outline: [oblong, elliptic], ratio: 2.3, margin: [entire, wavy], tip: [round, acute], base: round, veins: straight, stalk: 0.1, color: dark, underside: [pale, green], details: glossy}
    flower: {color: [yellow-green, green]}
    fruit: {type: berry, color: [black, red-brown], size_in: 0.38, ratio: 1, cluster: axil}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A thornless, dark green shrub with paired leaves boldly ruled by straight, parallel veins.
      description: Coyotillo stays handsome and unbrowsed when drought and livestock have stripped everything around it. It is among the most dangerous plants in Texas, and well worth teaching children to recognize. Underneath the leaf, the veins are marked with tiny black dashes.
      size: Usually 2 to 6 ft tall, occasionally 10 ft.
      leaves: Opposite or nearly so, evergreen and 1 to 3 in long, oblong, with smooth or faintly wavy edges.
      flowers: Small and greenish, a few together at the leaf bases from spring to fall.
      fruit: A round, shiny berry about ⅜ in wide that ripens through reddish brown to black.
      bark: Gray and smooth.
      twigs: Slender and brownish, speckled with pale pores.
      habitat: Dry plains, caliche ridges and limestone canyons from the lower Rio Grande to the Pecos.
    similar:
      Frangula caroliniana: Has larger, alternate leaves and grows in moister woods.
