id: tour-1801011
region: daegu
lat: 35.850897
lng: 128.558791
address: 대구광역시 달서구 공원순환로 36
importance: 3
startDate: '2026-07-01'
endDate: '2026-07-05'
texts:
  ko:
    name: 대구치맥페스티벌
    description: 치맥은 치킨과 맥주를 합친 말입니다. 무더위로 이름나고 여러 치킨 브랜드를 길러 낸 대구는 2013년부터 이 조합으로 여름을 납니다. 두류공원에 가게들이 늘어서고, 사람들은 잔디밭에 앉아 공연을 보며 잔을 부딪칩니다. 열기가 누그러지는 저녁에 찾아가 프라이드와 매콤달콤한 양념치킨을 반반씩 맛보시기 바랍니다.
  en:
    name: Daegu Chimac Festival
    description: Chimac joins chicken with maekju, the Korean word for beer. Daegu, famous for its heat and home to several fried chicken chains, has celebrated the pairing since 2013. Stalls fill Duryu Park, where crowds sit on the grass and clink cups through live concerts. Come as the evening cools and order half plain, half in sweet and spicy sauce.
  ja:
    name: 大邱チメクフェスティバル
    description: チメクとは、チキンと、ビールを意味するメクチュを合わせた言葉です。暑さで知られ、多くのチキン店を育てた大邱は、2013年からこの組み合わせで夏を祝っています。頭流公園に店が並び、人々は芝生でライブを見ながら乾杯します。暑さの和らぐ夕方に訪れ、フライドと甘辛いヤンニョムを半分ずつどうぞ。
  zh-Hans:
    name: 大邱炸鸡啤酒节
    description: 炸鸡配啤酒，在韩语里有个合二为一的专门叫法。以酷暑闻名、孕育了多个炸鸡品牌的大邱，从2013年起就用这对搭档欢度夏天。头流公园里摊位成排，人们坐在草地上边看演出边碰杯。建议等傍晚暑气稍退再来，原味和甜辣味各点一半。
  es:
    name: Festival Chimac de Daegu
    description: Chimac une el pollo frito con maekju, cerveza en coreano. Daegu, famosa por su calor y cuna de varias cadenas de pollo, celebra esta pareja desde 2013. Los puestos llenan el parque Duryu, donde la gente brinda sobre el césped durante los conciertos. Venga cuando refresque la tarde y pida mitad clásico y mitad con salsa dulce y picante.
  pt:
    name: Festival Chimac de Daegu
    description: Chimac junta o frango frito com maekju, cerveja em coreano. Daegu, famosa pelo calor e berço de várias redes de frango, celebra a dupla desde 2013. As barracas tomam o parque Duryu, onde o público brinda no gramado durante os shows. Venha quando a tarde refrescar e peça metade tradicional, metade com molho doce e picante.
  vi:
    name: Lễ hội gà rán và bia Chimac Daegu
    description: Chimac là từ ghép giữa gà rán và maekju, tiếng Hàn nghĩa là bia. Daegu, nổi tiếng nóng nực và là quê của nhiều chuỗi gà rán, mở hội cho cặp đôi này từ năm 2013. Quầy hàng kín công viên Duryu, mọi người ngồi trên cỏ cụng ly xem ca nhạc. Hãy đến khi chiều dịu nắng và gọi nửa gà giòn, nửa xốt cay ngọt.
  th:
    name: เทศกาลชิแม็กแทกู
    description: ชิแม็กมาจากไก่ทอดรวมกับแม็กจูซึ่งแปลว่าเบียร์ แทกูที่ขึ้นชื่อเรื่องอากาศร้อนและเป็นบ้านเกิดของร้านไก่ทอดหลายเจ้าฉลองของคู่นี้มาตั้งแต่ ค.ศ. 2013 ร้านค้าเรียงเต็มสวนทูรยู ผู้คนนั่งบนสนามหญ้าชนแก้วพลางชมคอนเสิร์ต ควรมาตอนเย็นที่ร้อนน้อยลง แล้วสั่งไก่ทอดธรรมดากับไก่ซอสเผ็ดหวานอย่างละครึ่ง
  id:
    name: Festival Chimac Daegu
    description: Chimac menggabungkan ayam goreng dengan maekju, kata Korea untuk bir. Daegu, yang terkenal panas dan melahirkan beberapa jaringan ayam goreng, merayakan pasangan ini sejak 2013. Kios memenuhi Taman Duryu, tempat orang bersulang di rumput sambil menonton konser. Datanglah saat petang mulai sejuk dan pesan separuh orisinal, separuh bersaus pedas manis.
