species:
  - id: 361
    latin: Dalea formosa
    name: Feather dalea
    other_names: [Featherplume, Feather indigo bush]
    states: AZ CO NM OK TX
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 3], spread: 1.3, density: sparse, details: crooked}
    leaf: {type: pinnate, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [0.2, 0.6], outline: [obovate, oblanceolate], ratio: 2.2, margin: entire, tip: [round, notched], base: wedge, veins: faint, leaflets: [7, 15], leaflet_in: 0.1, color: gray-green, underside: green, scent: faint}
    flower: {color: [purple, magenta], type: pea, size_in: 0.55, cluster: head, count: 5, eye: yellow}
    fruit: {type: plume, also: pod, color: [white, tan, brown], size_in: 0.45, cluster: head, details: hairy}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A scraggly little shrub with minute leaves and purple-and-yellow pea flowers set in silvery feathers.
      description: Easy to step over when out of bloom, this crooked dwarf has the look of a wild bonsai. Each flower sits in a cup with long, plumed teeth, and these catch the light for weeks after the petals fall.
      size: From 1 to 3 ft tall and loosely spreading.
      leaves: Alternate and about ½ in long or less, with 7 to 15 thick, folded, hairless leaflets dotted with glands.
      flowers: About ½ in long, a few to a cluster, mainly from March to May and again after rain. The upper petal opens yellow and ages purple.
      fruit: A tiny flat pod that blows away inside its feathery cup.
      bark: Gray, splitting lengthwise on old stems.
      twigs: Thin, rigid and zigzag, without thorns.
      habitat: Rocky hills, caliche and shallow limestone soil in grassland and desert scrub.
    similar:
      Krameria erecta: Has undivided, hairy leaves and spiny burs.
      Calliandra eriophylla: Leaves are twice divided, and the flowers are pink puffs.
