id: tour-2663341
region: busan
lat: 35.165543
lng: 129.05584
address: 부산광역시 부산진구 시민공원로 73
importance: 2
category: nature
placeType: park
era: modern
texts:
  ko:
    name: 부산시민공원
    description: 도심 한가운데의 이 넓은 땅에 부산 사람들은 오랫동안 마음대로 들어올 수 없었습니다. 일제 강점기에는 경마장과 군용지였고, 광복 뒤에는 미군 기지 캠프 하야리아였기 때문입니다. 2010년에 돌려받은 터는 4년 뒤 공원으로 문을 열었습니다. 옛 장교 클럽이던 둥근 건물은 이 땅의 내력을 들려주는 역사관이 되었고, 막사 몇 채도 남아 있습니다. 분수와 숲길을 지나 기지의 이름을 물려받은 가운데 잔디 광장까지 걸어 보십시오.
  en:
    name: Busan Citizens Park
    description: For generations the people of Busan could not freely enter this broad stretch of their own city. It was a racecourse and army ground under Japanese rule, and then an American base called Camp Hialeah. Handed back in 2010, it opened as a park four years later. The round building that was the officers' club now tells the story of the site, and several barracks survive. Walk past the fountains and groves to the great central lawn, which keeps the camp's name.
  ja:
    name: 釜山市民公園
    description: 都心にあるこの広い土地に、釜山の人々は長い間、自由に入ることができませんでした。日本統治時代には競馬場と軍用地、解放後は米軍基地のキャンプ・ハヤリアだったからです。2010年に返還され、4年後に公園として開かれました。将校クラブだった円形の建物はこの土地の歩みを伝える歴史館になり、兵舎もいくつか残っています。噴水や木立を抜けて、基地の名を受け継ぐ中央の芝生広場まで歩いてみてください。
  zh-Hans:
    name: 釜山市民公园
    description: 这片位于市中心的广阔土地，釜山人曾长期不能自由进入。它在日据时期是赛马场和军用地，光复后又成了美军的海厄利亚营地。土地于2010年归还，四年后作为公园开放。原为军官俱乐部的圆形建筑如今是讲述这段往事的历史馆，园内还保留着几座营房。不妨穿过喷泉和树林，走到沿用营地名称的中央大草坪。
  es:
    name: Parque de los Ciudadanos de Busan
    description: Durante generaciones, los habitantes de Busan no pudieron entrar libremente en este amplio terreno de su propia ciudad. Fue hipódromo y recinto militar bajo el dominio japonés, y después una base estadounidense llamada Camp Hialeah. Devuelto en 2010, abrió como parque cuatro años más tarde. El edificio circular del antiguo club de oficiales cuenta hoy la historia del lugar, y quedan varios barracones. Camine entre fuentes y arboledas hasta la gran pradera central, que conserva el nombre de la base.
  pt:
    name: Parque dos Cidadãos de Busan
    description: Por gerações, os moradores de Busan não puderam entrar livremente nesta ampla área da própria cidade. Ela foi hipódromo e terreno militar sob o domínio japonês e, depois, uma base americana chamada Camp Hialeah. Devolvida em 2010, abriu como parque quatro anos mais tarde. O prédio circular do antigo clube de oficiais hoje conta a história do lugar, e alguns alojamentos continuam de pé. Caminhe entre fontes e bosques até o grande gramado central, que conserva o nome da base.
  vi:
    name: Công viên Công dân Busan
    description: Suốt nhiều thế hệ, người Busan không được tự do bước vào khu đất rộng ngay giữa thành phố của mình. Nơi đây là trường đua ngựa và đất quân sự thời Nhật cai trị, rồi thành căn cứ Mỹ mang tên trại Hialeah. Được trao trả năm 2010, khu đất mở cửa thành công viên bốn năm sau. Tòa nhà tròn từng là câu lạc bộ sĩ quan nay kể lại lịch sử nơi này, và vài dãy doanh trại vẫn còn. Hãy đi qua các đài phun nước và rặng cây đến bãi cỏ lớn ở trung tâm, nơi vẫn giữ tên của căn cứ.
  th:
    name: สวนประชาชนปูซาน
    description: ชาวปูซานหลายชั่วคนไม่อาจเข้ามาในที่ดินผืนกว้างกลางเมืองของตนเองได้อย่างอิสระ ที่นี่เคยเป็นสนามม้าและพื้นที่ทหารสมัยญี่ปุ่นปกครอง ก่อนกลายเป็นฐานทัพสหรัฐชื่อค่ายไฮอาลีอาห์ เมืองได้ที่ดินคืนใน ค.ศ. 2010 และเปิดเป็นสวนในสี่ปีต่อมา อาคารทรงกลมที่เคยเป็นสโมสรนายทหารปัจจุบันเล่าประวัติของสถานที่ และยังมีโรงทหารเหลืออยู่หลายหลัง ลองเดินผ่านน้ำพุและแนวไม้ไปยังสนามหญ้าใหญ่ตรงกลางซึ่งยังใช้ชื่อของค่าย
  id:
    name: Taman Warga Busan
    description: Selama beberapa generasi, warga Busan tidak bebas memasuki lahan luas di tengah kota mereka sendiri ini. Tempat ini menjadi pacuan kuda dan lahan militer pada masa penjajahan Jepang, lalu pangkalan Amerika bernama Camp Hialeah. Setelah dikembalikan pada 2010, lahannya dibuka sebagai taman empat tahun kemudian. Gedung bundar bekas klub perwira kini menuturkan sejarah tempat ini, dan beberapa barak masih berdiri. Berjalanlah melewati air mancur dan pepohonan menuju lapangan rumput besar di tengah, yang mewarisi nama pangkalan itu.
