id: tour-1892201
region: gyeongbuk
lat: 36.678739
lng: 129.461539
address: 경상북도 울진군 후포면 울진대게로 236-14
importance: 2
startDate: '2026-02-27'
endDate: '2026-03-02'
texts:
  ko:
    name: 울진대게와 붉은대게 축제
    description: 늦겨울은 동해의 대게에 살이 꽉 차는 때입니다. 대게라는 이름은 크기가 아니라 대나무처럼 곧고 마디진 다리에서 왔습니다. 축제가 열리는 후포항에는 찜통의 김이 자욱하고, 부둣가 광장에서 공연과 장터가 이어집니다. 달큼한 대게와 더 깊은 바다에서 잡는 짭조름한 붉은대게를 견주어 맛보시기 바랍니다.
  en:
    name: Uljin Snow Crab and Red Crab Festival
    description: Late winter is when the snow crabs of the east coast are at their meatiest. Their Korean name, daege, refers to legs as straight and jointed as bamboo. Steam from the cookers drifts over Hupo Port, while shows and stalls fill the harbor square. Compare the sweet snow crab with its saltier red cousin from deeper water.
  ja:
    name: 蔚珍ズワイガニ・ベニズワイガニ祭り
    description: 冬の終わりは、東海岸のズワイガニに身が詰まる季節です。韓国名のテゲは、竹のようにまっすぐで節のある脚に由来します。会場の厚浦港には蒸し釜の湯気が立ちこめ、港の広場で公演や市が続きます。甘いズワイガニと、より深い海でとれる塩気のあるベニズワイガニを食べ比べてみてください。
  zh-Hans:
    name: 蔚珍竹蟹与红蟹节
    description: 冬末是东海岸竹蟹最肥美的时候，它因蟹腿笔直有节、形似竹子而得名。举办节日的厚浦港蒸汽弥漫，码头广场上演出和集市不断。不妨把清甜的竹蟹和来自更深海域、略带咸鲜的红蟹放在一起比比味道。
  es:
    name: Festival del Cangrejo de las Nieves y el Cangrejo Rojo de Uljin
    description: A finales del invierno, los cangrejos de las nieves de la costa oriental están más llenos que nunca. Su nombre coreano, daege, alude a sus patas, rectas y nudosas como el bambú. El vapor de las ollas cubre el puerto de Hupo, entre espectáculos y puestos. Compare su dulzor con el sabor más salino del cangrejo rojo, de aguas más profundas.
  pt:
    name: Festival do Caranguejo-das-Neves e do Caranguejo-Vermelho de Uljin
    description: No fim do inverno, os caranguejos-das-neves da costa leste estão mais carnudos. O nome coreano, daege, vem das patas retas e cheias de nós, como bambu. O vapor das panelas cobre o porto de Hupo, entre espetáculos e barracas na praça. Compare o sabor adocicado desse caranguejo com o do primo vermelho, mais salgado, de águas mais fundas.
  vi:
    name: Lễ hội cua tuyết và cua tuyết đỏ Uljin
    description: Cuối đông là lúc cua tuyết ở bờ biển phía đông chắc thịt nhất. Tên tiếng Hàn daege bắt nguồn từ những chiếc chân thẳng, có đốt như tre. Hơi nồi hấp tỏa khắp cảng Hupo, còn quảng trường bến cảng rộn ràng sân khấu và hàng quán. Hãy so vị ngọt của cua tuyết với vị mặn mà của cua đỏ sống ở vùng nước sâu hơn.
  th:
    name: เทศกาลปูหิมะและปูหิมะแดงอุลจิน
    description: ปลายฤดูหนาวเป็นช่วงที่ปูหิมะชายฝั่งตะวันออกเนื้อแน่นที่สุด ชื่อเกาหลีว่าแทเกมาจากขาที่ตรงและเป็นปล้องเหมือนไม้ไผ่ ไอจากหม้อนึ่งลอยทั่วท่าเรือฮูโพ ส่วนลานริมท่ามีการแสดงและร้านค้า ลองชิมปูหิมะรสหวานเทียบกับปูแดงจากน้ำลึกกว่าซึ่งออกเค็มเล็กน้อย
  id:
    name: Festival Kepiting Salju dan Kepiting Merah Uljin
    description: Pada akhir musim dingin, kepiting salju pesisir timur paling padat dagingnya. Nama Koreanya, daege, merujuk pada kaki yang lurus dan beruas seperti bambu. Uap kukusan menyelimuti Pelabuhan Hupo, sementara pertunjukan dan kios memenuhi alun-alunnya. Bandingkan manisnya kepiting salju dengan kerabat merahnya yang lebih asin dari laut yang lebih dalam.
