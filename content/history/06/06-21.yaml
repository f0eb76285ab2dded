- id: 2022-nuri-reaches-orbit
  year: 2022
  calendar: gregorian
  placeIds: [tour-751881]
  source:
    dataset: web
    reference: https://donga.com/news/amp/all/20220621/114040053/1
  texts:
    ko:
      title: 누리호 발사 성공
      summary: 엔진까지 국내 기술로 만든 3단 로켓 누리호가 두 번째 도전에서 위성을 700킬로미터 상공의 궤도에 올렸습니다. 고흥 나로우주센터에서 이룬 이 성공으로 한국은 1톤이 넘는 위성을 스스로 쏠 수 있게 되었습니다.
    en:
      title: The Nuri rocket reaches orbit
      summary: On its second attempt, Nuri, a three-stage rocket built in South Korea down to its engines, placed its payload in orbit 700 kilometres up. The flight from the Naro Space Center showed that the country could launch satellites of over a tonne by itself.
    ja:
      title: ヌリ号の打ち上げに成功
      summary: エンジンまで韓国で開発した3段式ロケットのヌリ号が、2度目の挑戦で衛星を高度700キロの軌道に乗せました。羅老宇宙センターでのこの成功により、韓国は1トンを超える衛星を自力で打ち上げられるようになりました。
    zh-Hans:
      title: 世界号发射成功
      summary: 连发动机都由韩国自主研制的三级火箭世界号，在第二次尝试中把卫星送入七百公里高的轨道。这次在罗老宇宙中心的成功，使韩国具备了自行发射一吨以上卫星的能力。
    es:
      title: El cohete Nuri alcanza la órbita
      summary: Al segundo intento, Nuri, un cohete de tres etapas fabricado en Corea del Sur, motores incluidos, puso su carga en órbita a 700 kilómetros. El vuelo desde el Centro Espacial Naro demostró que el país podía lanzar por sí solo satélites de más de una tonelada.
    pt:
      title: O foguete Nuri chega à órbita
      summary: Na segunda tentativa, o Nuri, foguete de três estágios feito na Coreia do Sul, inclusive os motores, pôs sua carga em órbita a 700 quilômetros. O voo do Centro Espacial Naro mostrou que o país podia lançar sozinho satélites de mais de uma tonelada.
    vi:
      title: Tên lửa Nuri lên quỹ đạo
      summary: Ở lần thử thứ hai, Nuri, tên lửa ba tầng do Hàn Quốc tự chế tạo cả động cơ, đưa vệ tinh lên quỹ đạo cao 700 kilômét. Chuyến bay từ Trung tâm Vũ trụ Naro chứng tỏ nước này có thể tự phóng vệ tinh nặng hơn một tấn.
    th:
      title: จรวดนูรีขึ้นสู่วงโคจร
      summary: ในความพยายามครั้งที่สอง นูรี จรวดสามท่อนที่เกาหลีใต้สร้างเองรวมทั้งเครื่องยนต์ นำดาวเทียมขึ้นสู่วงโคจรสูง 700 กิโลเมตร เที่ยวบินจากศูนย์อวกาศนาโรพิสูจน์ว่าประเทศส่งดาวเทียมหนักกว่าหนึ่งตันได้ด้วยตนเอง
    id:
      title: Roket Nuri mencapai orbit
      summary: Pada percobaan kedua, Nuri, roket tiga tingkat buatan Korea Selatan sampai ke mesinnya, menempatkan muatan di orbit setinggi 700 kilometer. Penerbangan dari Pusat Antariksa Naro itu membuktikan negara ini mampu meluncurkan sendiri satelit berbobot lebih dari satu ton.
