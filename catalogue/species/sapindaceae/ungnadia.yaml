species:
  - id: 943
    latin: Ungnadia speciosa
    name: Mexican buckeye
    other_names: [Monilla]
    states: NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 30], spread: 1, stems: 6}
    leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, length_in: [5, 12], outline: [lance, ovate], ratio: 2.8, margin: [toothed, fine, scalloped], tip: taper, base: round, veins: straight, leaflets: [5, 7], leaflet_in: 4, color: dark, underside: [green, hairy], autumn: yellow}
    flower: {color: [pink, magenta], type: open, size_in: 0.9, cluster: axil, petals: 4, details: [bare-twig, long-stamens]}
    fruit: {type: capsule, also: [nut, pod], color: [red-brown, brown, green], size_in: 1.6, ratio: 0.85, parts: 3, posture: hanging, seed_color: black, details: stalked}
    bark: {type: smooth, color: light-gray, twig: brown}
    caution:
      poison: The seeds and foliage are poisonous.
    account:
      look_for: Woody, three-lobed brown pods hanging all year among hickory-like leaves, and pink flowers on bare spring twigs.
      description: A many-stemmed shrub or small tree of limestone country that passes for a redbud or a peach when seen in bloom from the road. It is not a true buckeye, though its shiny seeds carry the same pale eye. It is the only species in its genus.
      size: Usually 8 to 15 ft tall and as wide, rarely reaching 30 ft.
      leaves: Alternate, 5 to 12 in long, usually with 5 or 7 toothed, long-pointed leaflets of 3 to 5 in. They open bronze and turn clear yellow in fall.
      flowers: Fragrant, rose pink and nearly 1 in wide, with a spray of red-tipped stamens, bunched along the twigs in March and April.
      fruit: A stalked, cinnamon-brown capsule 1½ to 2 in wide, in which three round black seeds rattle.
      bark: Thin and mottled light gray, shallowly cracked on old stems.
      twigs: Brown and downy at first, with large leaf scars and small round buds.
      habitat: Rocky canyons, bluffs and creek banks from central Texas to southern New Mexico.
    similar:
      Cercis canadensis: Has pea-shaped pink flowers, simple rounded leaves and flat pods.
      Sapindus drummondii: Leaflets are more numerous and untoothed, and the fruit is an amber berry.
      Aesculus pavia: Leaves are opposite, with the leaflets meeting at one point.
