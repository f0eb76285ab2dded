id: tour-126644
region: gangwon
lat: 37.364576
lng: 127.834036
address: 강원특별자치도 원주시 소금산길 12
importance: 3
category: nature
placeType: valley
isTop100: true
petPolicy: partial
closedWeekdays: [monday]
texts:
  ko:
    name: 간현관광지 소금산그랜드밸리
    description: 섬강과 삼산천이 만나는 이 골짜기는 오랫동안 모래밭에서 물놀이하던 유원지였습니다. 이제는 많은 사람이 그 풍경을 공중에서 보러 옵니다. 먼저 높이 100미터에 걸린 길이 200미터의 출렁다리를 건너는데, 바닥이 격자여서 발밑으로 골짜기가 그대로 보입니다. 이어 절벽에 붙은 잔도를 지나면 길이가 두 배인 노란 울렁다리가 나옵니다. 소금산은 작은 금강산이라는 뜻입니다. 다리 위에서 잠시 멈춰 바위 벼랑을 휘감는 물길을 내려다보시기 바랍니다.
  en:
    name: Ganhyeon Sogeumsan Grand Valley
    description: For generations, people came to this meeting of the Seomgang River and Samsancheon Stream to paddle from its sandbanks. Now most come to see it from the air. First is a suspension bridge 200 metres long and 100 metres high, with an open grating underfoot. A walkway fixed to the cliff then leads to a yellow bridge twice as long. Sogeumsan means little Geumgangsan, after Korea's most celebrated mountain. Stop midway and look down at the water curling around the crags to judge the comparison.
  ja:
    name: 艮峴観光地 小金山グランドバレー
    description: 蟾江と三山川が出会うこの谷は、長く砂の河原で水遊びをする行楽地でした。今は多くの人が、その景色を空中から見るために訪れます。まず渡るのは高さ100メートル、長さ200メートルのつり橋で、床が格子のため足元に谷が見えます。続いて崖に張り付いた桟道を進むと、二倍の長さの黄色い橋が現れます。小金山とは、名山の金剛山を小さくしたような山という意味です。橋の上で立ち止まり、岩壁を巡る流れを見下ろしてみてください。
  zh-Hans:
    name: 艮岘旅游区小金山大峡谷
    description: 蟾江与三山川交汇的这片河谷，长久以来是人们在沙滩上戏水的地方，如今多数游客却是来从空中看它的。先走过一座高100米、长200米的吊桥，桥面是镂空格栅，谷底就在脚下。接着沿悬崖栈道前行，便是长度加倍的黄色大桥。小金山的意思是小小的金刚山。请在桥中央停一停，俯看绕着岩壁流转的江水，品评它是否名副其实。
  es:
    name: Gran Valle de Sogeumsan en Ganhyeon
    description: Durante generaciones, la gente venía a bañarse en los arenales donde se unen el río Seomgang y el arroyo Samsancheon. Ahora casi todos vienen a verlos desde el aire. Primero se cruza un puente colgante de 200 metros de largo y 100 de alto, con suelo de rejilla. Luego, una pasarela fijada al precipicio conduce a un puente amarillo el doble de largo. Sogeumsan significa pequeño Geumgangsan, por la montaña más célebre de Corea. Deténgase a medio camino y mire el agua que rodea los riscos para juzgar la comparación.
  pt:
    name: Grande Vale de Sogeumsan em Ganhyeon
    description: Por gerações, as pessoas vinham se banhar nos bancos de areia onde o rio Seomgang encontra o riacho Samsancheon. Agora, a maioria vem vê-los do alto. Primeiro se cruza uma ponte pênsil de 200 metros de comprimento e 100 de altura, com piso de grade. Depois, uma passarela presa ao paredão leva a uma ponte amarela com o dobro da extensão. Sogeumsan significa pequeno Geumgangsan, em alusão à montanha mais célebre da Coreia. Pare no meio e olhe a água contornando os rochedos para avaliar a comparação.
  vi:
    name: Thung lũng Sogeumsan ở Ganhyeon
    description: Bao đời nay, người ta đến chỗ sông Seomgang gặp suối Samsancheon để tắm mát bên bãi cát. Giờ đây phần lớn du khách đến ngắm cảnh từ trên không. Đầu tiên là cầu treo dài 200 mét, cao 100 mét, sàn lưới nhìn thấu xuống dưới. Tiếp đó, lối đi bám vách đá dẫn tới cây cầu vàng dài gấp đôi. Sogeumsan nghĩa là núi Geumgangsan thu nhỏ, theo tên ngọn núi lừng danh nhất bán đảo. Hãy dừng giữa cầu, nhìn dòng nước uốn quanh vách đá để xem lời ví ấy có đúng không.
  th:
    name: หุบเขาโซกึมซานแกรนด์แวลลีย์ คันฮย็อน
    description: ผู้คนหลายรุ่นเคยมาเล่นน้ำริมหาดทรายตรงที่แม่น้ำซอมกังบรรจบลำธารซัมซันชอน แต่เดี๋ยวนี้ส่วนใหญ่มาชมจากกลางอากาศ เริ่มด้วยสะพานแขวนยาว 200 เมตร สูง 100 เมตร พื้นเป็นตะแกรงมองทะลุได้ จากนั้นทางเดินเกาะหน้าผาจะพาไปยังสะพานสีเหลืองที่ยาวเป็นสองเท่า โซกึมซานแปลว่าคึมกังซานน้อย ตามชื่อภูเขาเลื่องชื่อของเกาหลี ลองหยุดกลางสะพานแล้วมองสายน้ำที่โค้งรอบผาหินว่างามสมชื่อหรือไม่
  id:
    name: Lembah Besar Sogeumsan Ganhyeon
    description: Turun-temurun orang datang ke pertemuan Sungai Seomgang dan Samsancheon untuk bermain air di tepian berpasirnya. Kini kebanyakan datang untuk melihatnya dari udara. Yang pertama dilalui adalah jembatan gantung sepanjang 200 meter dan setinggi 100 meter, berlantai kisi terbuka. Jalur yang menempel di tebing lalu mengantar ke jembatan kuning yang dua kali lebih panjang. Sogeumsan berarti Geumgangsan kecil, merujuk gunung termasyhur di Korea. Berhentilah di tengah dan pandangi air yang melingkari cadas untuk menilai kemiripannya.
