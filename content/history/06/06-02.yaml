- id: 1397-taejo-inspects-east-gate
  year: 1397
  calendar: gregorian
  lunarDate: { year: 1397, month: 4, day: 28 }
  placeIds: [tour-126514]
  source:
    dataset: annals
    reference: waa_10604028_001
  texts:
    ko:
      title: 태조, 동대문의 옹성을 살피다
      summary: 조선을 세운 태조가 새 도성의 동쪽 문에 나가 문 앞을 반달 모양으로 감싼 옹성을 둘러보았습니다. 낮은 땅에 있어 지키기 어려웠던 흥인지문은 한양의 성문 가운데 유일하게 옹성을 갖추었습니다.
    en:
      title: King Taejo inspects the east gate
      summary: King Taejo, the founder of Joseon, went to the east gate of his new capital to inspect the half-moon wall shielding its entrance. Heunginjimun stands on low ground that was hard to defend, and it is Seoul's only gate with such a barbican.
    ja:
      title: 太祖が東大門の甕城を視察
      summary: 朝鮮を建てた太祖が新しい都の東の門を訪れ、入り口を半月形に囲む甕城を見て回りました。低地にあって守りにくかった興仁之門は、ソウルの城門で唯一この防壁を備えています。
    zh-Hans:
      title: 太祖巡视东大门瓮城
      summary: 朝鲜开国君主太祖来到新都的东门，察看护住门口的半月形瓮城。兴仁之门地势低平，难以防守，是首尔各城门中唯一设有瓮城的一座。
    es:
      title: Taejo inspecciona la puerta este
      summary: El rey Taejo, fundador de Joseon, acudió a la puerta este de su nueva capital para revisar el muro semicircular que protege la entrada. Heunginjimun, en un terreno bajo difícil de defender, es la única puerta de Seúl con esa barbacana.
    pt:
      title: Taejo inspeciona o portão leste
      summary: O rei Taejo, fundador de Joseon, foi ao portão leste de sua nova capital para ver o muro semicircular que protege a entrada. Heunginjimun, em terreno baixo e difícil de defender, é o único portão de Seul com essa barbacã.
    vi:
      title: Vua Taejo thị sát cổng đông
      summary: Vua Taejo, người sáng lập Joseon, đến cổng đông của kinh đô mới xem bức tường bán nguyệt che chắn lối vào. Nằm trên đất thấp khó phòng thủ, Heunginjimun là cổng duy nhất ở Seoul có lớp tường bao như vậy.
    th:
      title: พระเจ้าแทโจตรวจประตูตะวันออก
      summary: พระเจ้าแทโจผู้ก่อตั้งโชซอนเสด็จไปประตูตะวันออกของราชธานีใหม่เพื่อตรวจกำแพงครึ่งวงกลมที่บังทางเข้า ฮึงอินจีมุนอยู่บนที่ลุ่มซึ่งป้องกันยาก จึงเป็นประตูเดียวของโซลที่มีกำแพงเช่นนี้
    id:
      title: Raja Taejo meninjau gerbang timur
      summary: Raja Taejo, pendiri Joseon, mendatangi gerbang timur ibu kota barunya untuk meninjau tembok setengah lingkaran pelindung pintu masuk. Heunginjimun berdiri di tanah rendah yang sulit dipertahankan dan menjadi satu-satunya gerbang Seoul dengan tembok seperti itu.
