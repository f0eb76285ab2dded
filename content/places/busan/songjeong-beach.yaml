id: tour-126080
region: busan
lat: 35.178728
lng: 129.199722
address: 부산광역시 해운대구 송정동 712-2
importance: 2
category: nature
placeType: beach
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 송정해수욕장
    description: 해운대에서 달맞이 고개 하나를 넘었을 뿐인데 건물은 낮아지고 걸음은 느려집니다. 1.2킬로미터의 고운 모래밭이 완만하게 바다로 이어져, 아이와 함께 온 가족과 처음 파도를 타는 사람에게 알맞습니다. 부산 서핑의 중심지여서 한겨울에도 잠수복 차림으로 파도를 기다리는 사람들이 보입니다. 동쪽 끝 죽도의 소나무 사이로 들어가면 바위 위에 팔각 정자 송일정이 서 있습니다. 돌아갈 때는 옛 송정역에서 해변열차를 타 보십시오.
  en:
    name: Songjeong Beach
    description: Just over Dalmaji Hill from Haeundae, the buildings shrink and the pace slows. Songjeong's fine sand runs for a little over a kilometre and slopes gently into the sea, which suits young families and anyone trying a board for the first time. This is the home of Busan surfing, with wetsuited figures waiting for waves even in midwinter. At the eastern end, a path through the pines of Jukdo leads to Songiljeong, an octagonal pavilion on the rocks. The beach train runs back from old Songjeong Station.
  ja:
    name: 松亭海水浴場
    description: 海雲台から月見の丘を一つ越えただけで、建物は低くなり、時間の流れも緩やかになります。きめ細かな砂浜が1.2キロ続き、遠浅なので子ども連れや初めて波に乗る人に向いています。釜山のサーフィンの中心地で、真冬でもウェットスーツ姿で波を待つ人が見られます。東の端の竹島公園で松林を抜けると、岩の上に八角形のあずまや、松日亭が立っています。帰りは旧松亭駅から海辺列車に乗ってみてください。
  zh-Hans:
    name: 松亭海水浴场
    description: 从海云台翻过一道迎月岭，楼房就矮了下来，节奏也慢了下来。一公里多长的细沙滩缓缓伸入海中，很适合带孩子的家庭和第一次踏上冲浪板的人。这里是釜山的冲浪中心，即使在隆冬，也有人穿着潜水服等浪。走到东端，穿过竹岛公园的松林，可以看到立在礁石上的八角亭松日亭。返程时，不妨从老松亭站搭乘海滨列车。
  es:
    name: Playa de Songjeong
    description: Basta cruzar la colina Dalmaji desde Haeundae para que los edificios bajen y el ritmo se calme. La fina arena de Songjeong se extiende algo más de un kilómetro y entra suavemente en el mar, ideal para familias y para quien estrena tabla. Es la cuna del surf de Busan, con gente en neopreno esperando olas incluso en pleno invierno. En el extremo este, un sendero entre los pinos de Jukdo lleva a Songiljeong, un pabellón octogonal sobre las rocas. El tren de playa regresa desde la antigua estación.
  pt:
    name: Praia de Songjeong
    description: Basta cruzar a colina Dalmaji, vindo de Haeundae, para os prédios baixarem e o ritmo desacelerar. A areia fina de Songjeong se estende por pouco mais de um quilômetro e entra suavemente no mar, ideal para famílias e para quem estreia na prancha. É o reduto do surfe de Busan, com gente de neoprene à espera de ondas até no inverno. Na ponta leste, uma trilha entre os pinheiros de Jukdo leva ao Songiljeong, pavilhão octogonal sobre as rochas. O trem da praia volta da antiga estação.
  vi:
    name: Bãi biển Songjeong
    description: Chỉ cần vượt đồi Dalmaji từ Haeundae, nhà cửa đã thấp xuống và nhịp sống chậm lại. Bãi cát mịn dài hơn một cây số thoai thoải ra biển, hợp với gia đình có trẻ nhỏ và người lần đầu thử ván. Đây là trung tâm lướt sóng của Busan, giữa mùa đông vẫn có người mặc đồ lặn chờ sóng. Ở đầu phía đông, lối đi qua rừng thông Jukdo dẫn tới Songiljeong, ngôi đình bát giác trên ghềnh đá. Khi về, bạn có thể đi tàu ven biển từ ga Songjeong cũ.
  th:
    name: หาดซงจอง
    description: เพียงข้ามเนินทัลมาจีมาจากแฮอุนแด ตึกก็เตี้ยลงและจังหวะชีวิตก็ช้าลง หาดทรายละเอียดยาวกว่าหนึ่งกิโลเมตรค่อย ๆ ลาดลงทะเล เหมาะกับครอบครัวที่มีเด็กและคนที่เพิ่งหัดขึ้นกระดาน ที่นี่คือศูนย์กลางการโต้คลื่นของปูซาน แม้กลางฤดูหนาวก็มีคนสวมเว็ตสูทรอคลื่น ปลายหาดด้านตะวันออกมีทางผ่านป่าสนชุกโดไปยังซงอิลจอง ศาลาแปดเหลี่ยมบนโขดหิน ขากลับนั่งรถไฟเลียบหาดได้จากสถานีซงจองเก่า
  id:
    name: Pantai Songjeong
    description: Cukup melewati Bukit Dalmaji dari Haeundae, gedung-gedung merendah dan suasana melambat. Pasir halus Songjeong membentang satu kilometer lebih dan melandai ke laut, cocok untuk keluarga dengan anak kecil dan peselancar pemula. Inilah pusat selancar Busan, dan orang berbaju selam menunggu ombak bahkan di tengah musim dingin. Di ujung timur, jalan di antara pinus Jukdo menuju Songiljeong, paviliun segi delapan di atas karang. Untuk kembali, naiklah kereta pantai dari Stasiun Songjeong lama.
