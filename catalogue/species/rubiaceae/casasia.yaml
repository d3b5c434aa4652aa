species:
  - id: 861
    latin: Casasia clusiifolia
    name: Seven-year apple
    synonyms: [Genipa clusiifolia]
    states: FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 20], spread: 1, density: dense}
    leaf: {type: simple, arrangement: [opposite, whorled], persistence: evergreen, length_in: [2, 6], outline: obovate, ratio: 2, margin: entire, tip: [round, notched], base: wedge, stalk: 0.08, color: green, underside: green, details: [glossy, rolled, clustered]}
    flower: {color: white, type: star, size_in: 1.2, cluster: flat, petals: 5, count: 5}
    fruit: {type: berry, color: [green, yellow, black], size_in: 2.5, ratio: 1.4, details: crown}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: Big, lacquered leaves bunched at the twig ends, with starry white flowers and hard green fruit like a hen's egg.
      description: A seaside relative of the gardenia that stands full salt spray without a blemish. The fruit takes about one year to ripen, not seven. Mockingbirds peck a hole and hollow it out, leaving the empty skin hanging.
      size: Generally 5 to 12 ft tall, rarely 20 ft.
      leaves: Opposite, leathery and 2 to 6 in long, widest near the rounded tip, with edges that curl under.
      flowers: Heavily perfumed, about 1 in wide and often pink-tipped in bud, mostly in spring and summer.
      fruit: From 2 to 3 in long, turning spotted yellow and finally black and wrinkled, on female plants.
      bark: Pale gray and nearly smooth.
      twigs: Thick, with a pointed dark scale between each pair of leaf stalks.
      habitat: Rocky shores, dunes and coastal hammock edges in the Keys and far southern Florida.
    similar:
      Rhizophora mangle: Stands in the water on prop roots and has more pointed leaves.
      Annona glabra: A swamp tree with alternate, pointed leaves.
