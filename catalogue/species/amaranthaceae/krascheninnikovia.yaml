species:
  - id: 12
    latin: Krascheninnikovia lanata
    name: Winterfat
    other_names: [Lamb's tail, Winter sage]
    synonyms: [Ceratoides lanata, Eurotia lanata]
    states: AZ CA CO ID KS MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [1, 3], spread: 1}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [0.4, 1.5], outline: [linear, lance], ratio: 8, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.03, color: silver, underside: [white-felt, hairy], details: [rolled, clustered]}
    flower: {color: [green, cream, yellow]}
    fruit: {type: tuft, color: [white, cream], size_in: 0.25, cluster: spike, posture: erect, details: hairy}
    bark: {color: gray-brown, twig: white}
    account:
      look_for: A low, whitish, woolly shrub whose upright stems turn into cottony plumes in fall.
      description: Winterfat makes pale patches, sometimes miles long, among the darker sagebrush and saltbush. Its seed spikes glow when the sun is behind them. Ranchers named it for its value to sheep and cattle on winter range, and elk and pronghorn browse it closely. It has no sage smell.
      size: From 1 to 3 ft tall, with many erect shoots from a woody base.
      leaves: Alternate, narrow and about ½ to 1½ in long, with edges rolled under and smaller leaves bunched at their bases. The dense white hairs turn rusty with age.
      flowers: Small, woolly and without petals, crowded along the upper stems from April to July.
      fruit: A two-horned case about ¼ in long, buried in tufts of long, silky white hair.
      bark: Gray-brown and flaking, seen only near the ground on most plants.
      twigs: Straight, slender and felted with star-shaped hairs.
      habitat: Dry plains, valley floors and open foothills, often on limy or mildly alkaline soil.
    similar:
      Artemisia cana: Has flat, silky, aromatic leaves and no cottony fruit.
      Tetradymia canescens: Leaves are flat, and the stems end in clusters of yellow flower heads.
      Atriplex canescens: Foliage is scurfy instead of woolly, and the fruits have papery wings.
