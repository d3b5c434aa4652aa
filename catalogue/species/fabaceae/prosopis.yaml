shared:
  plant: {habit: [tree, shrub], thorns: always}
  leaf: {type: bipinnate, arrangement: alternate, persistence: deciduous, margin: entire, tip: [round, acute], veins: faint}
  flower: {color: [yellow, cream, yellow-green], type: catkin, cluster: axil, posture: hanging}
species:
  - id: 386
    latin: Prosopis glandulosa
    name: Honey mesquite
    other_names: [Mesquite, Western honey mesquite]
    synonyms: [Neltuma glandulosa, Neltuma odorata, Prosopis juliflora]
    states: AZ CA CO KS LA NM NV OK TX UT
    frequency: common
    plant: {form: spreading, height_ft: [5, 40], spread: 1.25, stems: 3, density: sparse, details: [crooked, drooping]}
    leaf: {type: [bipinnate, pinnate], length_in: [3, 9], outline: [linear, oblong], ratio: 7, pinnae: [2, 4], leaflets: [12, 40], leaflet_in: 1.2, color: light, underside: green, details: drooping}
    flower: {size_in: 2.5}
    fruit: {type: pod, color: [tan, yellow, wine], size_in: 6, ratio: 14, posture: hanging, details: [beaded, plump]}
    bark: {type: furrowed, color: dark-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: A crooked, thorny tree with drooping, wishbone-shaped leaves of long, smooth, widely spaced leaflets.
      description: The familiar mesquite of Texas rangeland has thickened across former prairie as cattle spread its seed and fires became rare. On deep soil it resembles an old peach tree. In blowing sand it grows half buried, with only the branch tips showing above a mound.
      size: From a 5 ft shrub to a tree of 20 or 30 ft, rarely 40 ft, usually with several leaning trunks.
      leaves: Alternate and 3 to 9 in long, forking into two branches or occasionally four. Each has 6 to 20 pairs of hairless, bright green leaflets, from under 1 in to 2½ in long.
      flowers: Creamy yellow, fragrant spikes 2 to 3 in long, from April into summer.
      fruit: A narrow pod 4 to 8 in long, slightly pinched between the seeds, straw-colored or streaked with red. It falls without opening.
      bark: Dark brown, rough and divided into long ridges. Wounds ooze an amber or blackish gum.
      twigs: Zigzag, with knobby spurs and stout, straight thorns up to 2 in long.
      habitat: Plains, pastures, dunes and desert washes, mostly below 5,500 ft.
    similar:
      Prosopis velutina: Leaflets are short, crowded and velvety.
      Prosopis pubescens: Has much smaller leaves and tightly coiled pods.
      Vachellia farnesiana: Bears minute leaflets, golden flower balls and stubby black pods.
  - id: 387
    latin: Prosopis pubescens
    name: Screwbean mesquite
    other_names: [Tornillo, Screwbean]
    synonyms: [Strombocarpa pubescens]
    states: AZ CA NM NV TX UT
    frequency: occasional
    plant: {form: vase, height_ft: [8, 30], spread: 0.95, stems: 4, density: sparse}
    leaf: {type: [bipinnate, pinnate], length_in: [1, 3], outline: [oblong, elliptic], ratio: 3, pinnae: [2, 4], leaflets: [10, 18], leaflet_in: 0.35, color: gray-green, underside: hairy}
    flower: {size_in: 2.2}
    fruit: {type: pod, color: [tan, yellow, brown], size_in: 1.5, ratio: 6, cluster: head, count: 6, details: [twisted, plump]}
    bark: {type: shaggy, color: gray-brown, twig: red-brown}
    account:
      look_for: Bunches of pods wound as tightly as springs, on a slender tree with paired white spines.
      description: No other native tree has fruit like this. Screwbean needs water near the surface and forms thickets along desert rivers and around oases. It has lost much ground to dams and tamarisk, and many stands have died back in recent years.
      size: Usually 8 to 20 ft tall, up to 30 ft, with several thin trunks.
      leaves: Alternate, 1 to 3 in long and forked into two or sometimes four branches, each with 5 to 9 pairs of small, downy leaflets.
      flowers: Yellow bottlebrush spikes about 2 in long, from April into summer.
      fruit: A tan cylinder 1 to 2 in long, made of a dozen or so close coils.
      bark: Light brown, peeling in long, thin, shaggy strips.
      twigs: Slim, with pale spines under 1 in long joined to the leaf bases.
      habitat: Floodplains, springs and damp alkaline washes below about 5,200 ft.
    similar:
      Prosopis glandulosa: Has far longer, hairless leaflets and straight pods.
      Vachellia constricta: Leaves have more branches, and the flowers are round balls.
  - id: 388
    latin: Prosopis velutina
    name: Velvet mesquite
    other_names: [Arizona mesquite]
    synonyms: [Neltuma velutina]
    states: AZ NM
    frequency: common
    plant: {form: spreading, height_ft: [3, 55], spread: 1.2, stems: 2, details: crooked}
    leaf: {type: [bipinnate, pinnate], length_in: [2.5, 6], outline: oblong, ratio: 3.5, pinnae: [2, 4], leaflets: [18, 60], leaflet_in: 0.35, color: gray-green, underside: hairy}
    flower: {size_in: 3}
    fruit: {type: pod, color: [tan, wine], size_in: 5.5, ratio: 14, posture: hanging, details: [beaded, hairy]}
    bark: {type: shaggy, color: dark-brown, twig: brown}
    account:
      look_for: A dark, shaggy, twisting tree with thorns and dull, velvety leaves of many short, close-set leaflets.
      description: The largest native mesquite forms shady woodlands, called bosques, along the rivers of southern Arizona. On dry grassland it stays shrubby. Its very deep roots find water that other trees miss, and coyotes, javelinas and cattle scatter its seeds.
      size: Commonly 10 to 30 ft tall, but as low as 3 ft on dry ground and up to 55 ft on floodplains.
      leaves: Alternate and up to 6 in long, with two or four branches, each lined by 9 to 30 pairs of leaflets under ½ in long.
      flowers: Pale yellow, drooping spikes 2 to 4½ in long in April and May, and sometimes again in August.
      fruit: A slender pod 3 to 8 in long, downy when young and often mottled with purple.
      bark: Dark brown, separating into long, rough strips.
      twigs: Zigzag and finely hairy, with paired, straight thorns about 1 in long.
      habitat: River bottoms, washes and desert grassland below about 5,500 ft.
    similar:
      Prosopis glandulosa: Leaflets are longer, hairless and well separated.
      Senegalia greggii: Has hooked prickles and flat, twisted pods.
      Olneya tesota: Has pale gray limbs and once-divided evergreen leaves.
