species:
  - id: 767
    latin: Chamaebatia foliolosa
    name: Mountain misery
    other_names: [Bearclover, Kit-kit-dizze, Bearmat]
    states: CA
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.7, 3], spread: 3, density: dense}
    leaf: {type: bipinnate, arrangement: alternate, persistence: evergreen, length_in: [1, 4], outline: [elliptic, obovate], ratio: 1.6, margin: [entire, scalloped], tip: round, veins: faint, leaflets: [11, 21], leaflet_in: 0.1, pinnae: [16, 30], color: dark, underside: [green, hairy], scent: strong}
    flower: {color: white, type: open, size_in: 0.7, cluster: flat, petals: 5, count: 4, eye: yellow, posture: erect}
    fruit: {type: nutlets, color: brown, size_in: 0.2, details: calyx}
    bark: {type: smooth, color: dark-brown, twig: red-brown}
    account:
      look_for: A shin-high carpet of sticky, fern-like, pungent leaves beneath Sierra Nevada pines.
      description: Its sharp, resinous smell is the scent of a hot afternoon in the western Sierra. The tangled stems trip walkers, and black gum from the foliage coats boots and trouser legs, which explains the name. It burns readily and returns from deep runners.
      size: About 8 in to 2 ft tall, sometimes 3 ft, in colonies that cover acres.
      leaves: Evergreen, 1 to 4 in long and divided two or three times into hundreds of minute, gland-tipped segments.
      flowers: Like strawberry blossoms, white with a yellow center and nearly ¾ in wide, held above the leaves from May to July.
      fruit: One brown seed under ¼ in long, enclosed in the bristly base of the flower.
      bark: Thin and dark brown on wiry stems.
      twigs: Reddish, hairy and gummy when young.
      habitat: Open ponderosa pine and mixed conifer forest, from about 2,000 to 7,000 ft.
    similar:
      Chamaebatiaria millefolium: An upright shrub of the desert side of the mountains, with narrow leaves and flowers in spires.
