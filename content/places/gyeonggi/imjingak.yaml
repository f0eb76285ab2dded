id: tour-127548
region: gyeonggi
lat: 37.889536
lng: 126.740186
address: 경기도 파주시 문산읍 임진각로 177
importance: 3
category: history
placeType: park
era: modern
isTop100: true
texts:
  ko:
    name: 임진각
    description: 군사분계선에서 남쪽으로 약 7킬로미터, 북에 고향을 둔 사람들을 위해 1972년에 세운 곳입니다. 명절이면 실향민들이 망배단에서 북녘 가족을 향해 절을 올립니다. 그 뒤의 자유의 다리로는 1953년 정전 뒤 만 명이 넘는 포로가 돌아왔습니다. 총탄 자국으로 뒤덮인 증기기관차는 반세기 넘게 비무장지대에 버려져 있던 것입니다. 소망을 적은 리본이 매달린 철조망 너머로 임진강을 바라보십시오. 나란한 두 철교 가운데 하나는 전쟁 때 끊어져 교각만 남았습니다.
  en:
    name: Imjingak
    description: About seven kilometres south of the Military Demarcation Line, Imjingak was built in 1972 for people whose hometowns lie in the North. On holidays, they bow toward their families at the Mangbaedan altar. Behind it is Freedom Bridge, crossed by over ten thousand returning prisoners after the 1953 armistice. The bullet-riddled locomotive lay abandoned in the Demilitarized Zone for half a century. Look past the ribbons on the fence to the Imjin River, where war reduced one of two railway bridges to bare piers.
  ja:
    name: 臨津閣
    description: 軍事境界線の南約7キロにあり、北に故郷を持つ人々のために1972年に建てられました。旧正月や秋夕には、望拝壇で北の家族に向かって礼をする姿が見られます。その奥の自由の橋は、1953年の休戦後に一万人を超える捕虜が渡って帰った橋です。弾痕だらけの蒸気機関車は、半世紀にわたり非武装地帯に放置されていました。願いのリボンが結ばれた鉄条網の向こうに臨津江を望んでください。二本の鉄橋のうち一本は、戦争で橋脚だけになりました。
  zh-Hans:
    name: 临津阁
    description: 临津阁位于军事分界线以南约七公里，1972年为故乡在北方的人们而建。每逢节日，他们在望拜坛朝着北边的亲人行礼。后面是自由之桥，1953年停战后，一万多名战俘经此归来。那台弹痕累累的蒸汽机车，曾被遗弃在非军事区长达半个世纪。请越过系满祈愿丝带的铁丝网眺望临津江，江上两座铁路桥中，有一座在战争中被毁，只剩下桥墩。
  es:
    name: Imjingak
    description: A unos siete kilómetros de la Línea de Demarcación Militar, Imjingak se construyó en 1972 para quienes tienen su tierra natal en el Norte. En las fiestas, se inclinan hacia sus familias ante el altar Mangbaedan. Detrás está el Puente de la Libertad, por el que regresaron más de diez mil prisioneros tras el armisticio de 1953. La locomotora acribillada pasó medio siglo abandonada en la Zona Desmilitarizada. Más allá de las cintas de la alambrada verá el río Imjin, donde la guerra dejó uno de los dos puentes ferroviarios reducido a pilares.
  pt:
    name: Imjingak
    description: A cerca de sete quilômetros da Linha de Demarcação Militar, Imjingak foi construído em 1972 para quem tem sua terra natal no Norte. Nos feriados, essas pessoas se curvam em direção às famílias no altar Mangbaedan. Atrás fica a Ponte da Liberdade, por onde voltaram mais de dez mil prisioneiros após o armistício de 1953. A locomotiva crivada de balas passou meio século abandonada na Zona Desmilitarizada. Além das fitas na cerca, veja o rio Imjin, onde a guerra reduziu a pilares uma das duas pontes ferroviárias.
  vi:
    name: Imjingak
    description: Cách Đường phân giới quân sự khoảng bảy kilômét về phía nam, Imjingak được xây năm 1972 cho những người có quê ở miền Bắc. Vào dịp lễ tết, họ đến đàn Mangbaedan bái vọng người thân. Phía sau là Cầu Tự do, nơi hơn mười nghìn tù binh trở về sau hiệp định đình chiến năm 1953. Chiếc đầu máy chi chít vết đạn từng bị bỏ lại nửa thế kỷ trong Khu phi quân sự. Hãy nhìn qua hàng rào buộc đầy ruy băng ra sông Imjin, nơi chiến tranh khiến một trong hai cầu đường sắt chỉ còn trơ trụ.
  th:
    name: อิมจินกัก
    description: อิมจินกักอยู่ใต้เส้นแบ่งเขตทหารราวเจ็ดกิโลเมตร สร้างใน ค.ศ. 1972 เพื่อผู้ที่มีบ้านเกิดอยู่ทางเหนือ ในวันเทศกาลพวกเขามาคำนับไปทางครอบครัวที่แท่นมังแบดัน ด้านหลังคือสะพานแห่งเสรีภาพ ซึ่งเชลยศึกกว่าหมื่นคนข้ามกลับมาหลังการสงบศึกใน ค.ศ. 1953 หัวรถจักรที่พรุนด้วยรอยกระสุนเคยถูกทิ้งไว้ในเขตปลอดทหารถึงครึ่งศตวรรษ ลองมองผ่านริบบิ้นบนรั้วลวดหนามไปยังแม่น้ำอิมจิน สะพานรถไฟหนึ่งในสองแห่งถูกสงครามทำลายจนเหลือแต่ตอม่อ
  id:
    name: Imjingak
    description: Sekitar tujuh kilometer di selatan Garis Demarkasi Militer, Imjingak dibangun pada 1972 bagi mereka yang berkampung halaman di Utara. Pada hari raya, mereka bersujud ke arah keluarganya di altar Mangbaedan. Di belakangnya ada Jembatan Kebebasan, yang dilintasi lebih dari sepuluh ribu tawanan saat pulang setelah gencatan senjata 1953. Lokomotif penuh lubang peluru itu terbengkalai setengah abad di Zona Demiliterisasi. Dari balik pita-pita di pagar, pandanglah Sungai Imjin, tempat perang menyisakan tiang saja dari salah satu jembatan keretanya.
