shared:
  plant: {habit: shrub}
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, outline: [oblong, elliptic], margin: entire, base: round}
  flower: {color: [purple, blue], type: tube, cluster: spike, posture: erect, eye: orange, details: long-stamens}
species:
  - id: 355
    latin: Amorpha canescens
    name: Leadplant
    other_names: [Prairie shoestring, Downy indigo bush]
    states: AR CO IA IL IN KS LA MI MN MO MT ND NE NM OK SD TX WI WY
    frequency: common
    plant: {form: bushy, height_ft: [1, 4], spread: 1.2}
    leaf: {length_in: [1.5, 5], ratio: 2.4, tip: [round, acute, bristle], veins: faint, stalk: 0.03, leaflets: [21, 47], leaflet_in: 0.45, color: gray-green, underside: [hairy, white-felt]}
    flower: {size_in: 0.2}
    fruit: {type: pod, also: dry, color: [gray, brown], size_in: 0.17, ratio: 2, cluster: spike, posture: erect, details: hairy}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: A knee-high prairie shrub with lead-gray, finely divided leaves and violet spikes flecked with orange.
      description: One of the few woody plants that belong in open prairie, and a good sign that the sod has never been broken. Its tough roots go down 10 ft or more and snapped like shoestrings under the settlers' plows. It sprouts vigorously after fire.
      size: Usually 1 to 3 ft tall, reaching 4 ft where unburned.
      leaves: Alternate, almost stalkless and 1½ to 5 in long, with 21 to 47 crowded, gray-hairy leaflets about ½ in long.
      flowers: Tiny, each with a single purple petal and protruding stamens, in clustered spikes 2 to 6 in long in June and July.
      fruit: A woolly, one-seeded pod under ¼ in long, ripe in late summer.
      bark: Gray-brown on stems seldom thicker than a pencil.
      twigs: White-hairy when young, often dying back at the tips.
      habitat: Well-drained prairies, sandhills, bluffs and oak savannas. It survives in old cemeteries and along railroads.
    similar:
      Amorpha fruticosa: Much taller, with green leaflets an inch or more long, and usually near water.
  - id: 356
    latin: Amorpha fruticosa
    name: False indigo bush
    other_names: [Indigo bush, Desert false indigo, River locust]
    states: AL AR AZ CA CO FL GA IA IL IN KS KY LA MI MN MO MS NC ND NE NM OH OK PA SC SD TN TX VA WI WV WY
    frequency: common
    plant: {form: upright, height_ft: [4, 16], spread: 1.1}
    leaf: {length_in: [4, 11], ratio: 2.5, tip: [round, bristle, notched], stalk: 0.12, leaflets: [9, 27], leaflet_in: 1.25, color: green, underside: [green, hairy], autumn: yellow, scent: faint}
    flower: {size_in: 0.28}
    fruit: {type: pod, also: dry, color: [brown, green], size_in: 0.3, ratio: 3, cluster: spike, posture: erect, details: [curved, warty]}
    bark: {type: lenticelled, color: gray-brown, twig: gray-brown}
    account:
      look_for: A thornless waterside shrub with locustlike leaves and slim, dark purple spikes dusted with orange stamens.
      description: Bare and leggy below, it carries its foliage in an airy spreading top. The pods float, so it forms thickets along shorelines. It has been planted to hold banks and has become a weed in New England and the Pacific Northwest.
      size: Commonly 4 to 12 ft tall, sometimes 16 ft, with several stems.
      leaves: Alternate and 4 to 11 in long, with 9 to 27 dull green oblong leaflets, most ending in a tiny bristle and dotted with glands beneath.
      flowers: Each has only one petal, rolled into a tube. They crowd upright spikes 3 to 8 in long from April to June.
      fruit: A curved pod about ⅓ in long, blistered with resin and lasting into winter.
      bark: Smooth and brownish gray, with raised pores.
      twigs: Finely grooved, with buds often stacked one above another.
      habitat: Riverbanks, gravel bars, pond edges and moist prairie draws.
    similar:
      Robinia pseudoacacia: Has paired spines, hanging white flowers and long flat pods.
      Amorpha canescens: Knee-high and gray, with much smaller leaflets.
      Toxicodendron vernix: Poison sumac has larger, pointed leaflets on red stalks, and whitish berries. Do not touch it.
