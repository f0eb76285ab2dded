- id: 1898-myeongdong-cathedral-consecrated
  year: 1898
  calendar: gregorian
  placeIds: [tour-126804]
  source:
    dataset: kowiki-article
    reference: 명동성당
  texts:
    ko:
      title: 명동성당 축성
      summary: 마지막 대박해가 있은 지 30여 년 만에 서울의 언덕 위에 고딕 양식의 성당이 완공되어 뮈텔 주교가 축성했습니다. 붉은 벽돌과 회색 벽돌로 쌓은 뾰족탑은 낮은 기와지붕뿐이던 도성 어디서나 보였습니다.
    en:
      title: Myeongdong Cathedral is consecrated
      summary: About thirty years after the last great persecution of Catholics, Bishop Mutel consecrated a Gothic cathedral on a hill in Seoul. Its spire of red and grey brick could be seen from all over a city of low roofs.
    ja:
      title: 明洞聖堂の献堂
      summary: 最後の大迫害から約30年後、ソウルの丘の上にゴシック様式の聖堂が完成し、ミュテル司教が献堂しました。赤と灰色のれんがの尖塔は、低い屋根ばかりの都のどこからでも見えました。
    zh-Hans:
      title: 明洞圣堂祝圣
      summary: 在最后一次大规模教难约三十年后，闵德孝主教为首尔山岗上的哥特式教堂举行祝圣礼。红砖与灰砖砌成的尖塔，在满是低矮屋顶的城中处处可见。
    es:
      title: Consagración de la Catedral de Myeongdong
      summary: Unos treinta años después de la última gran persecución de católicos, el obispo Mutel consagró una catedral gótica en una colina de Seúl. Su aguja de ladrillo rojo y gris se veía desde toda una ciudad de tejados bajos.
    pt:
      title: Consagração da Catedral de Myeongdong
      summary: Cerca de trinta anos após a última grande perseguição aos católicos, o bispo Mutel consagrou uma catedral gótica numa colina de Seul. Sua torre de tijolos vermelhos e cinza era vista de toda uma cidade de telhados baixos.
    vi:
      title: Cung hiến Nhà thờ Myeongdong
      summary: Khoảng ba mươi năm sau cuộc bách hại lớn cuối cùng, Giám mục Mutel cung hiến ngôi nhà thờ Gothic trên một ngọn đồi ở Seoul. Tháp nhọn bằng gạch đỏ và xám có thể nhìn thấy từ khắp kinh thành toàn mái thấp.
    th:
      title: พิธีอภิเษกอาสนวิหารมยองดง
      summary: ราวสามสิบปีหลังการเบียดเบียนชาวคาทอลิกครั้งใหญ่ครั้งสุดท้าย มุขนายกมูว์แตลอภิเษกอาสนวิหารกอทิกบนเนินในโซล ยอดแหลมจากอิฐแดงและเทามองเห็นได้ทั่วเมืองที่มีแต่หลังคาเตี้ย
    id:
      title: Katedral Myeongdong ditahbiskan
      summary: Sekitar tiga puluh tahun setelah penganiayaan besar terakhir terhadap umat Katolik, Uskup Mutel menahbiskan katedral Gotik di sebuah bukit Seoul. Menara bata merah dan abu-abunya terlihat dari seluruh kota yang beratap rendah.
- id: 943-wang-geon-dies
  year: 943
  calendar: lunar
  placeIds: [tour-125540]
  source:
    dataset: kowiki-article
    reference: 고려 태조
  texts:
    ko:
      title: 고려 태조 왕건 승하
      summary: 후삼국을 통일하고 코리아라는 이름의 뿌리가 된 고려를 세운 왕건이 세상을 떠났습니다. 그의 능은 북한의 개성에 있어, 남쪽에서는 연천 숭의전이 위패를 모시고 제사를 올립니다.
    en:
      title: Wang Geon, founder of Goryeo, dies
      summary: Wang Geon, who reunited the peninsula and founded Goryeo, the dynasty from which Korea takes its name, died. His tomb is in Gaeseong in the North, and in the South rites are held before his tablet at Sunguijeon Shrine in Yeoncheon.
    ja:
      title: 高麗の太祖、王建が死去
      summary: 半島を再び統一し、コリアの語源となった高麗を建てた王建が亡くなりました。陵は北朝鮮の開城にあり、南では漣川の崇義殿が位牌をまつって祭祀を行っています。
    zh-Hans:
      title: 高丽太祖王建去世
      summary: 重新统一半岛并建立高丽的王建去世，韩国的英文国名便源自高丽。他的陵墓在朝鲜开城，在南方则由涟川崇义殿供奉牌位、举行祭祀。
    es:
      title: Muere Wang Geon, fundador de Goryeo
      summary: Murió Wang Geon, que reunificó la península y fundó Goryeo, la dinastía de la que Corea toma su nombre. Su tumba está en Gaeseong, en el Norte, y en el Sur se le honra ante su tablilla en el Santuario Sunguijeon de Yeoncheon.
    pt:
      title: Morre Wang Geon, fundador de Goryeo
      summary: Morreu Wang Geon, que reunificou a península e fundou Goryeo, a dinastia que deu nome à Coreia. Sua tumba fica em Gaeseong, no Norte, e no Sul ele é homenageado diante de sua tabuleta no Santuário Sunguijeon, em Yeoncheon.
    vi:
      title: Wang Geon, người lập Goryeo, băng hà
      summary: Wang Geon, người thống nhất lại bán đảo và lập nên Goryeo, triều đại là gốc của tên gọi Korea, qua đời. Lăng ông ở Gaeseong thuộc miền Bắc, còn ở miền Nam, bài vị ông được thờ tại Đền Sunguijeon ở Yeoncheon.
    th:
      title: วังกอนผู้ก่อตั้งโครยอสวรรคต
      summary: วังกอน ผู้รวมคาบสมุทรอีกครั้งและก่อตั้งโครยอซึ่งเป็นที่มาของชื่อเกาหลี สวรรคต สุสานของพระองค์อยู่ที่แคซองในเกาหลีเหนือ ส่วนทางใต้มีพิธีเซ่นไหว้ป้ายวิญญาณที่ศาลซุงอึยจอนในยอนชอน
    id:
      title: Wang Geon, pendiri Goryeo, mangkat
      summary: Wang Geon, yang menyatukan kembali semenanjung dan mendirikan Goryeo, dinasti asal nama Korea, mangkat. Makamnya berada di Gaeseong di Utara, sedangkan di Selatan upacara digelar di depan papan arwahnya di Kuil Sunguijeon, Yeoncheon.
