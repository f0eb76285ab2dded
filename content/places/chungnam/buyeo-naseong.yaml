id: tour-250259
region: chungnam
lat: 36.258313
lng: 126.941077
address: 충청남도 부여군 부여읍 동문로142번길 100-11
importance: 2
category: history
placeType: fortress
designation: historic-site
era: baekje
worldHeritageId: 1477
texts:
  ko:
    name: 부여 나성
    description: 백제는 538년 사비로 도읍을 옮길 무렵, 왕궁뿐 아니라 관청과 절, 민가까지 감싸는 바깥 성벽을 쌓았습니다. 한반도에서 가장 이른 도시 외곽성 가운데 하나입니다. 서쪽과 남쪽은 굽이도는 금강이 지켜 주었으므로, 성벽은 부소산에서 시작해 트여 있는 동쪽의 능선과 골짜기를 따라 강가까지 이어집니다. 바깥 면은 가파르고 안쪽은 완만한 모양을 살펴보시기 바랍니다. 왕릉이 성벽 바로 밖에 있어, 이 선은 산 사람과 죽은 사람의 공간을 가르기도 했습니다.
  en:
    name: Buyeo Naseong City Wall
    description: Around 538, as Baekje moved its capital here, it raised an outer wall to protect offices, temples and homes as well as the palace. It is one of the earliest such city walls in Korea. The curving Geumgang River guarded the west and south, so the rampart runs from Busosan across the exposed eastern ridges to the riverbank. Notice its steep outer face and gentle inner slope. With the royal tombs just outside, this line also divided the living from the dead.
  ja:
    name: 扶余羅城
    description: 百済は538年に泗沘へ都を移すころ、王宮だけでなく役所や寺、民家まで守る外側の城壁を築きました。朝鮮半島で最も早い都市の外郭の一つです。西と南は蛇行する錦江が守っていたため、城壁は扶蘇山から、開けた東側の尾根と谷をたどって川岸まで延びています。外側は急で、内側はなだらかな形に注目してください。王陵は城壁のすぐ外にあり、この線は生者と死者の場所を分ける境でもありました。
  zh-Hans:
    name: 扶余罗城
    description: '538年前后，百济迁都泗沘，筑起一道外城，不仅保护王宫，也把官署、寺院和民居围在其中。这是朝鲜半岛最早的都城外郭之一。西面和南面有蜿蜒的锦江作屏障，因此城墙从扶苏山出发，沿着无险可守的东侧山脊和谷地一直延伸到江边。请留意它外陡内缓的形状。王陵就在墙外，这条线也划分了生者与逝者的空间。'
  es:
    name: Muralla Naseong de Buyeo
    description: Hacia 538, al trasladar aquí su capital, Baekje levantó una muralla exterior para proteger no solo el palacio, sino también oficinas, templos y viviendas. Es una de las primeras de su clase en Corea. La curva del río Geumgang defendía el oeste y el sur, de modo que el muro corre desde el monte Busosan por las lomas expuestas del este hasta la ribera. Observe su cara exterior empinada y su suave pendiente interior. Con las tumbas reales justo fuera, esta línea separaba también a vivos y muertos.
  pt:
    name: Muralha Naseong de Buyeo
    description: Por volta de 538, ao transferir a capital para cá, Baekje ergueu uma muralha externa para proteger não só o palácio, mas também repartições, templos e casas. É uma das primeiras do gênero na Coreia. A curva do rio Geumgang defendia o oeste e o sul, por isso o muro vai do monte Busosan até a margem, cruzando os morros expostos do leste. Repare na face externa íngreme e na rampa suave por dentro. Com os túmulos reais logo do lado de fora, esta linha também separava vivos e mortos.
  vi:
    name: La thành Naseong Buyeo
    description: Khoảng năm 538, khi dời đô về đây, Baekje đắp một vòng thành ngoài bảo vệ không chỉ hoàng cung mà cả công đường, chùa chiền và nhà dân. Đây là một trong những la thành sớm nhất trên bán đảo. Khúc sông Geumgang đã che chắn phía tây và nam, nên tường thành chạy từ núi Busosan qua các sống đồi trống trải phía đông đến bờ sông. Hãy để ý mặt ngoài dốc đứng và mặt trong thoai thoải. Lăng vua nằm ngay bên ngoài, nên đây cũng là ranh giới giữa người sống và người đã khuất.
  th:
    name: กำแพงเมืองนาซองแห่งพูยอ
    description: ราว ค.ศ. 538 เมื่อแพ็กเจย้ายราชธานีมาที่นี่ ได้สร้างกำแพงชั้นนอกเพื่อป้องกันทั้งวัง ที่ทำการ วัด และบ้านเรือน นับเป็นกำแพงล้อมเมืองรุ่นแรก ๆ ของเกาหลี โค้งแม่น้ำคึมกังคุ้มกันด้านตะวันตกและใต้อยู่แล้ว กำแพงจึงทอดจากเขาพูโซซานผ่านสันเนินด้านตะวันออกที่เปิดโล่งไปจนถึงริมน้ำ สังเกตว่าด้านนอกสูงชันแต่ด้านในลาดเอียง สุสานหลวงอยู่นอกกำแพงพอดี แนวนี้จึงแบ่งเขตคนเป็นกับผู้ล่วงลับด้วย
  id:
    name: Tembok Kota Naseong Buyeo
    description: Sekitar 538, saat memindahkan ibu kotanya ke sini, Baekje membangun tembok luar untuk melindungi istana sekaligus kantor, kuil, dan rumah penduduk. Inilah salah satu tembok kota terawal di Korea. Kelokan Sungai Geumgang menjaga sisi barat dan selatan, sehingga tembok membentang dari Bukit Busosan melintasi punggung bukit timur yang terbuka sampai tepi sungai. Perhatikan sisi luarnya yang curam dan sisi dalamnya yang landai. Karena makam raja berada tepat di luar, garis ini juga memisahkan yang hidup dari yang mati.
