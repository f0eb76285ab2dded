id: tour-129501
region: seoul
lat: 37.580518
lng: 127.006496
address: 서울특별시 종로구 낙산길 41
importance: 2
category: nature
placeType: park
petPolicy: allowed
texts:
  ko:
    name: 낙산공원
    description: 낙타의 등을 닮았다는 낙산은 옛 서울을 둘러싼 네 산 가운데 가장 낮아, 한양 도성을 가장 쉽게 걸어 볼 수 있는 곳입니다. 1960년대 이후 아파트와 주택에 덮였던 산을 되살려 2002년 공원으로 열었습니다. 성벽의 돌을 살펴보면 거칠고 작은 돌은 이른 시기에, 반듯하고 큰 돌은 후대에 쌓은 것입니다. 동대문에서 성곽을 따라 이화마을을 지나 올라와 보십시오. 해가 지면 조명을 받은 성벽이 도심의 불빛 사이로 굽이칩니다.
  en:
    name: Naksan Park
    description: "Said to resemble a camel's back, Naksan is the lowest of the four hills around old Seoul, and the easiest place to walk the city wall. Apartments and houses covered it from the 1960s, until it was reclaimed as a park in 2002. You can read the wall's age in its masonry: small, rough stones are early work, and large, square blocks are later repairs. Climb from Dongdaemun past Ihwa village around sunset, when the floodlit ramparts begin to wind through the lights of downtown."
  ja:
    name: 駱山公園
    description: ラクダの背に似ているという駱山は、昔のソウルを囲む四つの山で最も低く、城郭歩きを気軽に楽しめます。1960年代以降はアパートや住宅に覆われていましたが、2002年に公園としてよみがえりました。城壁の石からは時代が読み取れます。小さく粗い石は初期のもの、大きな四角い石は後世の修築です。夕暮れに東大門から梨花村を通って上ってみてください。照らされた城壁が、都心の明かりの間をうねって延びていきます。
  zh-Hans:
    name: 骆山公园
    description: 骆山因形似驼背而得名，是环绕老首尔的四座山中最低的一座，沿城墙散步也最轻松。20世纪60年代以后，山体曾被公寓和民房覆盖，2002年才恢复为公园。从城墙的石块可以读出年代：小而粗糙的属于早期，大而方正的是后世修补的。建议在日落前后从东大门出发，经过梨花村上山，看亮起灯光的城墙在市中心的万家灯火间蜿蜒。
  es:
    name: Parque Naksan
    description: 'Dicen que Naksan parece el lomo de un camello. Es el más bajo de los cuatro montes del viejo Seúl y el lugar más fácil para recorrer la muralla. Cubierto de viviendas desde los años sesenta, se recuperó como parque en 2002. La edad del muro se lee en sus piedras: las pequeñas y toscas son las primeras, y los grandes bloques cuadrados, reparaciones posteriores. Suba desde Dongdaemun por el barrio de Ihwa al atardecer, cuando la muralla iluminada empieza a serpentear entre las luces del centro.'
  pt:
    name: Parque Naksan
    description: 'Dizem que o Naksan lembra o dorso de um camelo. É o mais baixo dos quatro montes da antiga Seul e o lugar mais fácil para percorrer a muralha. Coberto de prédios e casas a partir dos anos 1960, foi recuperado como parque em 2002. A idade do muro se lê nas pedras: as pequenas e brutas são as primeiras, e os grandes blocos quadrados, reparos posteriores. Suba de Dongdaemun pela vila de Ihwa ao pôr do sol, quando a muralha iluminada começa a serpentear entre as luzes do centro.'
  vi:
    name: Công viên Naksan
    description: 'Được ví như lưng lạc đà, Naksan thấp nhất trong bốn ngọn núi bao quanh Seoul xưa và là nơi dễ dạo tường thành nhất. Từ thập niên 1960, chung cư và nhà ở phủ kín núi, cho đến khi nơi đây được khôi phục thành công viên năm 2002. Bạn có thể đọc tuổi tường qua từng viên đá: đá nhỏ, thô là thời đầu, còn khối lớn vuông vức là phần tu bổ về sau. Hãy leo từ Dongdaemun qua làng Ihwa lúc hoàng hôn, khi dải tường sáng đèn uốn lượn giữa ánh đèn thành phố.'
  th:
    name: สวนนักซาน
    description: ว่ากันว่านักซานมีรูปคล้ายหลังอูฐ เป็นเขาที่เตี้ยที่สุดในสี่ลูกรอบโซลเก่า จึงเดินชมกำแพงเมืองได้ง่ายที่สุด ตั้งแต่ทศวรรษ 1960 เขาถูกปกคลุมด้วยแฟลตและบ้านเรือน จนได้ฟื้นเป็นสวนใน ค.ศ. 2002 อายุของกำแพงอ่านได้จากก้อนหิน หินเล็กหยาบเป็นงานยุคแรก ส่วนก้อนใหญ่สี่เหลี่ยมเป็นงานซ่อมภายหลัง ลองเดินขึ้นจากทงแดมุนผ่านหมู่บ้านอีฮวาช่วงตะวันตกดิน เมื่อกำแพงที่เปิดไฟทอดคดเคี้ยวท่ามกลางแสงของเมือง
  id:
    name: Taman Naksan
    description: 'Konon menyerupai punggung unta, Naksan adalah yang terendah dari empat bukit di sekeliling Seoul lama, dan tempat termudah untuk menyusuri tembok kota. Apartemen dan rumah menutupinya sejak 1960-an, sampai bukit ini dipulihkan sebagai taman pada 2002. Usia tembok terbaca dari batunya: yang kecil dan kasar berasal dari masa awal, sedangkan balok persegi besar adalah perbaikan belakangan. Mendakilah dari Dongdaemun melewati Kampung Ihwa saat senja, ketika tembok yang disorot lampu berkelok di antara cahaya kota.'
