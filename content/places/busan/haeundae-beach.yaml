id: tour-126081
region: busan
lat: 35.159084
lng: 129.160279
address: 부산광역시 해운대구 해운대해변로 264
importance: 3
category: nature
placeType: beach
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 해운대해수욕장
    description: 한국에서는 해운대에 몰린 인파로 그해 여름을 가늠합니다. 약 1.5킬로미터의 모래밭이 고층 건물 바로 아래로 휘어지고, 물이 얕아 한여름이면 파라솔로 가득 찹니다. 이름은 천 년도 더 전에 이곳 풍경에 반한 신라 학자 최치원의 호, 바다 구름이라는 뜻의 해운에서 왔다고 전합니다. 겨울에는 북극곰 수영 대회 참가자들이 찬 바다로 뛰어듭니다. 서쪽 끝의 동백섬까지 걸어가면 동백나무 사이로 해변 전체를 돌아볼 수 있습니다.
  en:
    name: Haeundae Beach
    description: Koreans measure each summer by the crowds at Haeundae. About one and a half kilometres of sand curve directly beneath the towers, and the shallow water draws enough bathers to cover it in parasols. The name is said to come from the Silla scholar Choe Chi-won, who admired this shore over a thousand years ago and called himself Haeun, or Sea Cloud. In winter, Polar Bear swimmers charge into the waves. Walk west to Dongbaekseom and look back at the whole bay through the camellias.
  ja:
    name: 海雲台海水浴場
    description: 韓国では、海雲台の人出がその夏のにぎわいの目安になります。約1.5キロの砂浜が高層ビルの真下に弧を描き、遠浅の浜は真夏にパラソルで埋まります。名前は、千年以上前にこの景色を愛した新羅の学者、崔致遠の号「海雲」に由来すると伝わります。冬にはホッキョクグマ水泳大会の参加者が冷たい海へ駆け込みます。西端の冬柏島まで歩けば、椿の木々の間から浜全体を振り返ることができます。
  zh-Hans:
    name: 海云台海水浴场
    description: 韩国人常用海云台的人潮来衡量一个夏天有多热闹。约1.5公里的沙滩在高楼脚下划出弧线，因为水浅，盛夏时遮阳伞一望无际。相传一千多年前，新罗学者崔致远钟情于这片海岸，地名便取自他的号“海云”。到了冬天，北极熊冬泳大会的参加者会冲进冰冷的海水。向西走到冬柏岛，可以透过山茶树回望整个海湾。
  es:
    name: Playa de Haeundae
    description: Los coreanos miden cada verano por el gentío de Haeundae. Cerca de kilómetro y medio de arena se curva al pie de los rascacielos, y sus aguas poco profundas la llenan de sombrillas. Se dice que el nombre viene de Choe Chi-won, erudito de Silla que admiró esta costa hace más de mil años y firmaba Haeun, Nube del Mar. En invierno, los nadadores del Oso Polar se lanzan a las olas. Camine al oeste hasta Dongbaekseom y contemple toda la bahía entre camelias.
  pt:
    name: Praia de Haeundae
    description: Os coreanos medem cada verão pela multidão de Haeundae. Cerca de um quilômetro e meio de areia se curva ao pé dos arranha-céus, e a água rasa enche a praia de guarda-sóis. Diz-se que o nome vem de Choe Chi-won, erudito de Silla que admirou esta costa há mais de mil anos e assinava Haeun, Nuvem do Mar. No inverno, os nadadores do Urso Polar correm para as ondas. Caminhe para oeste até Dongbaekseom e veja a baía inteira por entre as camélias.
  vi:
    name: Bãi biển Haeundae
    description: Người Hàn Quốc đo độ nhộn nhịp của mùa hè bằng lượng khách ở Haeundae. Dải cát dài khoảng một cây số rưỡi uốn cong ngay dưới chân các cao ốc, nước nông nên giữa hè dù che phủ kín. Tương truyền tên bãi lấy từ hiệu Haeun, tức Mây Biển, của học giả Silla Choe Chi-won, người say mê nơi này hơn nghìn năm trước. Mùa đông, người dự hội bơi Gấu Bắc Cực lao xuống sóng lạnh. Hãy đi về phía tây đến Dongbaekseom để ngắm cả vịnh qua những hàng sơn trà.
  th:
    name: หาดแฮอุนแด
    description: คนเกาหลีวัดความคึกคักของฤดูร้อนจากฝูงชนที่แฮอุนแด หาดทรายยาวราวหนึ่งกิโลเมตรครึ่งโค้งอยู่ใต้แนวตึกสูง น้ำตื้นจนกลางฤดูร้อนมีร่มกางเต็มหาด เล่ากันว่าชื่อหาดมาจากนามปากกา แฮอุน ซึ่งแปลว่าเมฆทะเล ของชเวชีวอน ปราชญ์ชิลลาผู้หลงใหลชายฝั่งนี้เมื่อกว่าพันปีก่อน ในฤดูหนาว ผู้ร่วมงานว่ายน้ำหมีขั้วโลกจะวิ่งลงทะเลเย็นเฉียบ หากเดินไปทางตะวันตกถึงเกาะทงแบ็ก จะมองย้อนเห็นอ่าวทั้งอ่าวผ่านดงคามิเลีย
  id:
    name: Pantai Haeundae
    description: Orang Korea mengukur ramainya musim panas dari kerumunan di Haeundae. Pasir sepanjang sekitar satu setengah kilometer melengkung tepat di kaki gedung tinggi, dan airnya yang dangkal membuat pantai penuh payung. Namanya konon berasal dari Choe Chi-won, cendekiawan Silla bernama pena Haeun, atau Awan Laut, yang mengagumi pesisir ini lebih dari seribu tahun lalu. Pada musim dingin, peserta renang Beruang Kutub menyerbu ombak. Berjalanlah ke barat sampai Dongbaekseom dan pandangi seluruh teluk dari sela pohon kamelia.
