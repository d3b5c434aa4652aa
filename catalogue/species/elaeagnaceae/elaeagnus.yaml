species:
  - id: 245
    latin: Elaeagnus commutata
    name: Silverberry
    other_names: [Wolf-willow, American silverberry]
    synonyms: [Elaeagnus argentea]
    states: CO ID MN MT ND SD UT WA WY
    frequency: occasional
    plant: {habit: shrub, form: thicket, height_ft: [3, 13], spread: 1}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [1, 3.5], outline: [elliptic, ovate, oblong], ratio: 2.1, margin: [entire, wavy], tip: [acute, round], base: wedge, veins: faint, stalk: 0.08, color: silver, underside: [white-felt, pale]}
    flower: {color: [yellow], type: tube, size_in: 0.5, cluster: axil, petals: 4, count: 3, posture: hanging}
    fruit: {type: berry, also: dry, color: [gray, white], size_in: 0.45, ratio: 1.25, cluster: axil}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: A thornless shrub with alternate leaves that are metallic silver on both sides, set on rusty twigs.
      description: Colonies of this northern shrub show as pale, shining patches on a green prairie hillside. It spreads by underground stems and fixes its own nitrogen, which lets it take hold on raw gravel and heavily grazed range.
      size: Usually 3 to 8 ft tall, reaching 13 ft along streams.
      leaves: Alternate, oval and 1 to 3½ in long, with untoothed, often rippled edges. Tiny silver scales coat both faces, mixed with a few brown ones beneath.
      flowers: Four-lobed tubes ½ in long, silver outside and yellow within, nodding from the leaf bases from May to July. Their heavy perfume carries far.
      fruit: Egg-shaped, silvery and nearly ½ in long, with dry, mealy flesh around one striped stone.
      bark: Thin and fairly smooth, darkening to gray-brown on old stems.
      twigs: Covered with rust-colored scales when young, and never spine-tipped.
      habitat: Prairie coulees, gravel bars, stream banks and open slopes of the northern plains and Rockies.
    similar:
      Shepherdia argentea: Silvery leaves are opposite, twigs end in thorns, and the berries are red.
      Salix exigua: Leaves are long, very narrow and silky-haired instead of scaly, and the flowers are catkins.
