id: tour-129438
region: daejeon
lat: 36.215911
lng: 127.341257
address: 대전광역시 서구 장안로 461
importance: 3
category: nature
placeType: forest
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 장태산자연휴양림
    description: 자로 그은 듯 곧게 솟은 이 나무들은 메타세쿼이아입니다. 화석으로만 알려졌다가 1940년대에 중국에서 살아 있는 나무가 확인된 종입니다. 이 골짜기의 숲은 한 개인이 오랜 세월 심고 가꾼 것을 대전시가 이어받았습니다. 줄기 사이 공중에 놓인 스카이웨이를 걸으면 깃털 같은 잎을 눈높이에서 볼 수 있고, 나선형 전망탑에 오르면 숲이 내려다보입니다. 침엽수이지만 늦가을에는 구릿빛으로 물들어 잎을 떨굽니다.
  en:
    name: Jangtaesan Recreational Forest
    description: The ruler-straight trees around you are metasequoias, known only from fossils until living specimens were identified in China in the 1940s. One man spent decades planting this valley, and the city of Daejeon later took over his forest. Walk the Skyway, raised among the trunks, to see the feathery needles at eye level, then wind up the spiral tower to look over the canopy. Although they are conifers, these trees turn copper in late autumn and stand bare through the winter.
  ja:
    name: 長泰山自然休養林
    description: 定規で引いたようにまっすぐなこの木々はメタセコイアです。化石でしか知られていませんでしたが、1940年代に中国で生きた木が確認されました。この谷の森は一人の人物が長い年月をかけて植え育て、のちに大田市が引き継いだものです。幹の間に架かるスカイウェイを歩けば羽のような葉を目の高さで見られ、らせん状の展望塔からは森を見下ろせます。針葉樹ですが、晩秋には赤銅色に染まって葉を落とします。
  zh-Hans:
    name: 长泰山自然休养林
    description: 四周这些笔直的大树是水杉。人们原本只在化石中见过它，直到二十世纪四十年代才在中国确认了活着的植株。这片山谷里的树林由一位私人造林者多年栽培而成，后来由大田市接手。走上架在树干之间的空中步道，可以平视羽毛般的叶片，再沿螺旋观景塔而上，便能俯瞰林海。水杉虽是针叶树，深秋却会变成红铜色，随后落叶过冬。
  es:
    name: Bosque Recreativo de Jangtaesan
    description: Los árboles rectísimos que le rodean son metasecuoyas, conocidas solo por fósiles hasta que en los años cuarenta se identificaron ejemplares vivos en China. Un particular dedicó décadas a plantar este valle, y la ciudad de Daejeon se hizo cargo después de su bosque. Recorra la pasarela elevada entre los troncos para ver de cerca las hojas plumosas y suba por la torre en espiral para asomarse sobre las copas. Aunque son coníferas, se vuelven cobrizas a finales del otoño y pasan el invierno desnudas.
  pt:
    name: Floresta Recreativa de Jangtaesan
    description: As árvores retíssimas ao seu redor são metassequoias, conhecidas só por fósseis até que exemplares vivos foram identificados na China, nos anos 1940. Um homem passou décadas plantando este vale, e a cidade de Daejeon depois assumiu sua floresta. Percorra a passarela suspensa entre os troncos para ver de perto as folhas em forma de pluma e suba a torre em espiral para olhar sobre as copas. Embora sejam coníferas, elas ficam acobreadas no fim do outono e passam o inverno sem folhas.
  vi:
    name: Rừng nghỉ dưỡng Jangtaesan
    description: Những thân cây thẳng tắp quanh bạn là thủy sam, loài chỉ được biết qua hóa thạch cho đến khi cây sống được xác nhận ở Trung Quốc vào thập niên 1940. Một người đã dành hàng chục năm trồng cây trong thung lũng này, rồi thành phố Daejeon tiếp quản khu rừng. Hãy đi lối trên cao giữa các thân cây để ngắm tán lá như lông vũ ngang tầm mắt, rồi lên tháp xoắn ốc nhìn xuống rừng. Dù là cây lá kim, thủy sam vẫn ngả màu đồng cuối thu và trút lá mùa đông.
  th:
    name: ป่านันทนาการชังแทซาน
    description: ต้นไม้ลำต้นตรงราวไม้บรรทัดรอบตัวคุณคือเมตาซีคัวยา ซึ่งเคยรู้จักกันเพียงจากฟอสซิล จนพบต้นที่ยังมีชีวิตในจีนเมื่อทศวรรษ 1940 ชายคนหนึ่งใช้เวลาหลายสิบปีปลูกป่าในหุบเขานี้ ก่อนที่เมืองแทจอนจะรับช่วงดูแล เดินบนทางลอยฟ้าระหว่างลำต้นเพื่อชมใบคล้ายขนนกในระดับสายตา แล้ววนขึ้นหอคอยเกลียวไปมองเหนือยอดไม้ แม้เป็นไม้จำพวกสน ใบของมันก็เปลี่ยนเป็นสีทองแดงในปลายฤดูใบไม้ร่วงและร่วงหมดในฤดูหนาว
  id:
    name: Hutan Rekreasi Jangtaesan
    description: Pohon-pohon tegak lurus di sekitar Anda adalah metasequoia, yang hanya dikenal dari fosil sampai pohon hidupnya ditemukan di Tiongkok pada 1940-an. Seorang warga menanami lembah ini selama puluhan tahun, lalu Kota Daejeon mengambil alih hutannya. Susuri jembatan layang di antara batang untuk melihat daunnya yang mirip bulu dari dekat, kemudian naiki menara spiral untuk memandang tajuk hutan. Meski tergolong konifer, pohon ini berubah warna tembaga pada akhir musim gugur dan meranggas sepanjang musim dingin.
