id: tour-127866
region: chungnam
lat: 36.3103
lng: 126.5136
address: 충청남도 보령시 머드로 123
importance: 3
category: nature
placeType: beach
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 대천해수욕장
    description: 모래를 한 줌 쥐어 보면 잘게 부서진 조개껍데기가 섞여 있습니다. 이런 백사장이 3.5킬로미터나 이어지는 대천은 서해안에서 가장 큰 해수욕장으로, 1930년대부터 휴양지였습니다. 여름이면 보령머드축제를 찾은 세계 각지의 여행자들이 진흙투성이가 되어 바다로 뛰어듭니다. 경사가 완만하고 조수 차가 커서 썰물 때에는 해변이 훨씬 넓어집니다. 저녁에는 섬들 사이로 지는 해를 본 뒤, 바닷가 식당에서 조개구이를 맛보시기 바랍니다.
  en:
    name: Daecheon Beach
    description: Pick up a handful of sand and you will find it full of finely crushed shells. It runs for 3.5 kilometres, making Daecheon the largest bathing beach on the west coast, and a resort since the 1930s. In summer, the Boryeong Mud Festival brings travellers from around the world, who end up rinsing off in the sea. The slope is gentle and the tides are big, so the beach widens greatly at low water. Watch the sun set among the islands, then try shellfish grilled at your table.
  ja:
    name: 大川海水浴場
    description: 砂をひとつかみすると、細かく砕けた貝殻が混じっています。この砂浜が3.5キロメートル続く大川は西海岸最大の海水浴場で、1930年代からの保養地です。夏には保寧マッドフェスティバルを目当てに世界中から旅行者が集まり、泥だらけのまま海へ飛び込みます。遠浅で干満の差が大きく、引き潮のときは浜がぐっと広がります。夕方は島々の間に沈む日を眺めてから、海辺の店で貝焼きを味わってみてください。
  zh-Hans:
    name: 大川海水浴场
    description: 抓起一把沙子，会发现里面满是细碎的贝壳。这样的沙滩绵延3.5公里，使大川成为西海岸最大的海水浴场，早在二十世纪三十年代就是度假地。夏天，保宁泥浆节吸引世界各地的游客，人们带着满身泥浆冲进大海。这里坡度平缓，潮差很大，退潮时海滩会宽出许多。傍晚看过太阳沉入群岛之间，不妨到海边的餐馆尝尝烤贝。
  es:
    name: Playa de Daecheon
    description: Tome un puñado de arena y verá que está llena de conchas trituradas. Se extiende 3,5 kilómetros y hace de Daecheon la mayor playa de baño de la costa oeste, lugar de veraneo desde los años treinta. En verano, el Festival del Barro de Boryeong atrae a viajeros de todo el mundo, que acaban enjuagándose en el mar. La pendiente es suave y las mareas, grandes, así que la playa se ensancha mucho en bajamar. Vea ponerse el sol entre las islas y pruebe después los mariscos asados en la mesa.
  pt:
    name: Praia de Daecheon
    description: Pegue um punhado de areia e verá que ela é cheia de conchas trituradas. São 3,5 quilômetros que fazem de Daecheon a maior praia de banho da costa oeste, um balneário desde os anos 1930. No verão, o Festival da Lama de Boryeong atrai viajantes do mundo todo, que acabam se enxaguando no mar. O declive é suave e as marés são grandes, por isso a praia se alarga muito na vazante. Veja o sol se pôr entre as ilhas e depois prove os mariscos grelhados à mesa.
  vi:
    name: Bãi biển Daecheon
    description: Vốc một nắm cát, bạn sẽ thấy đầy vụn vỏ sò. Dải cát ấy dài 3,5 kilômét, khiến Daecheon là bãi tắm lớn nhất bờ tây và là nơi nghỉ mát từ thập niên 1930. Mùa hè, Lễ hội bùn Boryeong thu hút du khách khắp thế giới, ai nấy lấm lem rồi ào xuống biển. Bãi thoải và thủy triều chênh lớn, nên lúc nước ròng bờ cát rộng ra rất nhiều. Hãy ngắm mặt trời lặn giữa các hòn đảo, rồi thưởng thức sò nướng ngay tại bàn.
  th:
    name: หาดแทชอน
    description: ลองกำทรายขึ้นมาจะเห็นเปลือกหอยป่นละเอียดปนอยู่เต็มไปหมด หาดนี้ยาว 3.5 กิโลเมตร เป็นหาดเล่นน้ำที่ใหญ่ที่สุดของชายฝั่งตะวันตก และเป็นที่ตากอากาศมาตั้งแต่ทศวรรษ 1930 ในฤดูร้อน เทศกาลโคลนโพรย็องดึงนักเดินทางจากทั่วโลกมาเลอะโคลนแล้วลงล้างตัวในทะเล หาดลาดน้อยและน้ำขึ้นลงต่างกันมาก ยามน้ำลงจึงกว้างขึ้นอีกไกล ชมอาทิตย์ตกระหว่างหมู่เกาะ แล้วไปชิมหอยที่ย่างกันบนโต๊ะ
  id:
    name: Pantai Daecheon
    description: Ambil segenggam pasir dan Anda akan melihat serpihan halus kulit kerang. Hamparan sepanjang 3,5 kilometer ini menjadikan Daecheon pantai renang terbesar di pesisir barat, sekaligus tempat berlibur sejak 1930-an. Pada musim panas, Festival Lumpur Boryeong mendatangkan pelancong dari seluruh dunia, yang akhirnya membilas diri di laut. Pantainya landai dan pasang surutnya besar, sehingga jauh melebar saat air surut. Saksikan matahari terbenam di antara pulau-pulau, lalu cicipi kerang yang dibakar di meja.
