species:
  - id: 593
    latin: Malvaviscus arboreus
    name: Turk's cap
    other_names: [Wax mallow, Drummond's Turk's cap, Texas mallow]
    synonyms: [Malvaviscus drummondii]
    states: TX
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [2, 9], spread: 1.3}
    leaf: {type: [palmate-lobed, simple], arrangement: alternate, persistence: [deciduous, evergreen], length_in: [2, 5], outline: [heart, round], ratio: 1, margin: [scalloped, toothed], tip: [acute, round], base: heart, veins: palmate, stalk: 0.65, lobes: [3, 3], lobe_tip: [pointed, round], sinus: 0.18, color: green, underside: hairy}
    flower: {color: red, type: tube, size_in: 1.5, petals: 5, posture: erect, details: long-stamens}
    fruit: {type: berry, color: [red, orange], size_in: 0.6, ratio: 0.65, posture: erect, details: calyx}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Upright scarlet flowers that never unfurl, each with a long column poking from the twisted petals.
      description: A half-woody shrub that makes leafy patches in the shade of live oaks and pecans. It dies to the ground in cold winters and stays green near the coast. Migrating hummingbirds and sulphur butterflies rely on its late bloom.
      size: Mostly 2 to 5 ft tall, leaning up to 9 ft through other plants.
      leaves: Alternate, 2 to 5 in long and equally wide, heart-shaped at the base, with three shallow lobes and a velvety underside.
      flowers: Turban-shaped and about 1½ in long, borne singly from May to November.
      fruit: Red, mealy and a little over ½ in wide, like a tiny flattened apple in a green collar.
      bark: Gray-brown and thin, on the lower stems only.
      twigs: Green, pliant and downy.
      habitat: Stream banks, shaded limestone ledges and palm groves in central, southern and coastal Texas.
    similar:
      Erythrina herbacea: Its red flowers are narrow tubes in tall spikes, and its prickly leaves have three leaflets.
      Morus rubra: Seedlings have rough, long-pointed leaves and milky sap.
