id: tour-127797
region: gyeonggi
lat: 37.294067
lng: 127.202128
address: 경기도 용인시 처인구 포곡읍 에버랜드로 199
importance: 3
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 에버랜드
    description: 한국에서 가장 큰 이 테마파크는 1976년 자연농원이라는 이름으로 시작했습니다. 그 뿌리는 지금도 남아 있어, 다섯 개 구역에 놀이기구만큼이나 꽃과 동물이 많습니다. 봄에는 튤립이, 초여름에는 장미가 정원을 채우고, 사파리 차량은 사자와 곰 곁을 지납니다. 한국에서 처음 태어난 자이언트판다 푸바오의 고향이기도 합니다. 골짜기에 울리는 비명을 따라가면 목재 롤러코스터 티 익스프레스가 나옵니다. 산비탈에 자리해 오르내림이 많으니 편한 신발을 신으십시오.
  en:
    name: Everland
    description: Korea's largest theme park began in 1976 under the name Nature Farm. Those roots still show, for flowers and animals matter as much as rides across its five zones. Tulips fill the gardens in spring and roses in early summer, while safari vehicles pass close to lions and bears. This is also the birthplace of Fu Bao, the first giant panda born in Korea. Follow the screams down the valley to T Express, the wooden roller coaster. The park covers steep hillsides, so wear comfortable shoes.
  ja:
    name: エバーランド
    description: 韓国最大のこのテーマパークは、1976年に自然農園という名で始まりました。その原点は今も生きていて、五つのエリアでは乗り物と同じくらい花と動物が主役です。春はチューリップ、初夏はバラが庭園を埋め、サファリの車はライオンやクマのすぐそばを通ります。韓国で初めて生まれたジャイアントパンダ、フーバオの故郷でもあります。谷に響く悲鳴をたどれば、木製コースターのTエクスプレスです。坂が多いので、歩きやすい靴でお出かけください。
  zh-Hans:
    name: 爱宝乐园
    description: 这座韩国最大的主题乐园于1976年以自然农园之名起步。当年的底色至今仍在，五个园区里，花卉和动物与游乐设施同样重要。春天郁金香开满花园，初夏则轮到玫瑰，游览车会从狮子和熊的身旁驶过。这里也是韩国出生的第一只大熊猫福宝的故乡。循着山谷里的尖叫声走去，就是木质过山车T Express。乐园依山而建，坡路很多，请穿舒适的鞋。
  es:
    name: Everland
    description: 'El mayor parque temático de Corea nació en 1976 con el nombre de Granja Natural. Ese origen aún se nota: en sus cinco zonas, las flores y los animales importan tanto como las atracciones. Los tulipanes llenan los jardines en primavera y las rosas a comienzos del verano, mientras los vehículos del safari pasan junto a leones y osos. Aquí vino al mundo Fu Bao, la primera panda gigante nacida en Corea. Siga los gritos valle abajo hasta T Express, la montaña rusa de madera. Hay muchas cuestas, así que lleve calzado cómodo.'
  pt:
    name: Everland
    description: 'O maior parque temático da Coreia surgiu em 1976 com o nome de Fazenda Natural. Essa origem ainda aparece: em suas cinco áreas, flores e animais importam tanto quanto os brinquedos. Tulipas enchem os jardins na primavera e rosas no início do verão, enquanto os veículos do safári passam perto de leões e ursos. Aqui veio ao mundo Fu Bao, a primeira panda-gigante nascida na Coreia. Siga os gritos vale abaixo até a T Express, a montanha-russa de madeira. Há muitas ladeiras, então use sapatos confortáveis.'
  vi:
    name: Công viên Everland
    description: Công viên chủ đề lớn nhất Hàn Quốc ra đời năm 1976 với tên Nông trại Thiên nhiên. Gốc gác ấy vẫn còn rõ, vì trong năm phân khu, hoa và muông thú quan trọng không kém trò chơi. Tulip phủ kín vườn vào mùa xuân, hoa hồng nở đầu hè, còn xe safari chạy sát bên sư tử và gấu. Đây cũng là quê hương của Fu Bao, gấu trúc lớn đầu tiên sinh tại Hàn Quốc. Lần theo tiếng hét dưới thung lũng, bạn sẽ tới tàu lượn gỗ T Express. Công viên nhiều dốc, nên hãy đi giày thoải mái.
  th:
    name: เอเวอร์แลนด์
    description: สวนสนุกที่ใหญ่ที่สุดในเกาหลีเริ่มต้นใน ค.ศ. 1976 ด้วยชื่อที่แปลว่าฟาร์มธรรมชาติ รากเดิมนั้นยังเห็นได้ เพราะทั้งห้าโซนให้ความสำคัญกับดอกไม้และสัตว์ไม่แพ้เครื่องเล่น ทิวลิปบานเต็มสวนในฤดูใบไม้ผลิ กุหลาบบานตอนต้นฤดูร้อน ส่วนรถซาฟารีแล่นผ่านสิงโตและหมีในระยะใกล้ ที่นี่ยังเป็นบ้านเกิดของฟูเป่า แพนด้ายักษ์ตัวแรกที่เกิดในเกาหลี เดินตามเสียงกรี๊ดลงหุบเขาไปจะพบรถไฟเหาะไม้ทีเอ็กซ์เพรส พื้นที่มีเนินมาก ควรสวมรองเท้าที่เดินสบาย
  id:
    name: Everland
    description: Taman hiburan terbesar di Korea ini bermula pada 1976 dengan nama yang berarti Ladang Alam. Akarnya masih terasa, sebab di kelima zonanya bunga dan satwa sama pentingnya dengan wahana. Tulip memenuhi taman pada musim semi dan mawar pada awal musim panas, sementara kendaraan safari melintas dekat singa dan beruang. Inilah juga tempat asal Fu Bao, panda raksasa pertama yang lahir di Korea. Ikuti jeritan di lembah menuju T Express, kereta luncur kayunya. Medannya berbukit, jadi kenakan sepatu yang nyaman.
