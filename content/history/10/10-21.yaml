- id: 1395-gyeongbokgung-and-jongmyo-completed
  year: 1395
  calendar: gregorian
  lunarDate: { year: 1395, month: 9, day: 29 }
  placeIds: [tour-126508, tour-126510]
  source:
    dataset: annals
    reference: waa_10409029_006
  texts:
    ko:
      title: 경복궁과 종묘가 완공되다
      summary: 한양으로 도읍을 옮긴 지 한 해 만에 새 궁궐과 왕실의 사당이 함께 준공되었습니다. 궁궐의 왼쪽에 조상을 모신다는 옛 법도에 따라 종묘는 경복궁의 동쪽에 자리 잡았습니다.
    en:
      title: Gyeongbokgung and Jongmyo are completed
      summary: Within a year of the move to Seoul, the new dynasty finished both its palace and its ancestral shrine. Classical rules put the ancestors on a south-facing king's left, so Jongmyo stands east of Gyeongbokgung.
    ja:
      title: 景福宮と宗廟が完成
      summary: 漢陽への遷都から一年で、新しい宮殿と王室の祖廟がともに完成しました。南面する王の左手に祖先を祀るという古来の定めに従い、宗廟は景福宮の東に置かれました。
    zh-Hans:
      title: 景福宫与宗庙落成
      summary: 迁都汉阳不到一年，新王朝的宫殿和祖庙同时竣工。依照君王面南、祖庙居左的古制，宗庙建在景福宫的东面。
    es:
      title: Se terminan Gyeongbokgung y Jongmyo
      summary: Antes de cumplirse un año del traslado a Seúl, la nueva dinastía acabó su palacio y su santuario ancestral. La norma clásica ponía a los antepasados a la izquierda del rey, que miraba al sur, y por eso Jongmyo está al este de Gyeongbokgung.
    pt:
      title: Gyeongbokgung e Jongmyo ficam prontos
      summary: Menos de um ano após a mudança para Seul, a nova dinastia concluiu o palácio e o santuário ancestral. A norma clássica punha os antepassados à esquerda do rei, voltado para o sul, por isso Jongmyo fica a leste de Gyeongbokgung.
    vi:
      title: Hoàn thành Gyeongbokgung và Jongmyo
      summary: Chưa đầy một năm sau khi dời đô về Seoul, triều đại mới xây xong cung điện và tông miếu. Phép xưa đặt tổ tiên bên trái nhà vua ngồi hướng nam, nên Jongmyo nằm phía đông Gyeongbokgung.
    th:
      title: คยองบกกุงและชงมโยสร้างเสร็จ
      summary: ภายในหนึ่งปีหลังย้ายเมืองหลวงมาโซล ราชวงศ์ใหม่สร้างวังและศาลบรรพชนเสร็จพร้อมกัน แบบแผนโบราณให้บรรพชนอยู่ทางซ้ายของกษัตริย์ซึ่งหันพระพักตร์ไปทางใต้ ชงมโยจึงอยู่ทางตะวันออกของคยองบกกุง
    id:
      title: Gyeongbokgung dan Jongmyo rampung
      summary: Dalam setahun sejak pindah ke Seoul, dinasti baru menyelesaikan istana dan kuil leluhurnya. Aturan klasik menempatkan leluhur di kiri raja yang menghadap selatan, sehingga Jongmyo berada di timur Gyeongbokgung.
- id: 1920-battle-of-cheongsan-ri
  year: 1920
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: wikidata
    reference: Q490156
  texts:
    ko:
      title: 청산리 전투
      summary: 김좌진과 홍범도가 이끄는 독립군이 만주의 산골짜기에서 엿새에 걸쳐 일본군과 싸웠습니다. 독립군 최대의 승리로 기억되는 이 전투는 독립기념관의 무장 투쟁 전시에서 만날 수 있습니다.
    en:
      title: The Battle of Cheongsan-ri begins
      summary: Independence fighters under Kim Jwa-jin and Hong Beom-do began six days of clashes with Japanese troops in the valleys of Manchuria. Remembered in Korea as their greatest victory, the battle features in the galleries of the Independence Hall.
    ja:
      title: 青山里の戦い
      summary: 金佐鎮と洪範図の率いる独立軍が、満州の谷あいで六日間にわたり日本軍と戦いました。韓国で独立軍最大の勝利とされるこの戦いは、独立記念館で紹介されています。
    zh-Hans:
      title: 青山里战役
      summary: 金佐镇、洪范图率领的独立军在中国东北的山谷与日军连战六天。此役在韩国被视为独立军最大的胜利，独立纪念馆有专门展示。
    es:
      title: Comienza la batalla de Cheongsan-ri
      summary: Los independentistas de Kim Jwa-jin y Hong Beom-do iniciaron seis días de combates con tropas japonesas en los valles de Manchuria. Recordada en Corea como su mayor victoria, la batalla se expone en el Salón de la Independencia.
    pt:
      title: Começa a Batalha de Cheongsan-ri
      summary: Os independentistas de Kim Jwa-jin e Hong Beom-do iniciaram seis dias de combates com tropas japonesas nos vales da Manchúria. Lembrada na Coreia como sua maior vitória, a batalha é tema do Salão da Independência.
    vi:
      title: Trận Cheongsan-ri bắt đầu
      summary: Quân độc lập của Kim Jwa-jin và Hong Beom-do mở đầu sáu ngày giao chiến với quân Nhật trong các thung lũng Mãn Châu. Được người Hàn nhớ là chiến thắng lớn nhất của họ, trận đánh được trưng bày ở Nhà kỷ niệm Độc lập.
    th:
      title: ยุทธการชองซันรีเริ่มขึ้น
      summary: กองกำลังกู้ชาติของคิมจวาจินและฮงบอมโดเริ่มรบกับญี่ปุ่นนานหกวันในหุบเขาของแมนจูเรีย ชาวเกาหลีจดจำว่าเป็นชัยชนะใหญ่ที่สุดของกองกำลังนี้ และมีจัดแสดงที่หอรำลึกเอกราช
    id:
      title: Pertempuran Cheongsan-ri dimulai
      summary: Pejuang kemerdekaan pimpinan Kim Jwa-jin dan Hong Beom-do memulai enam hari pertempuran melawan Jepang di lembah-lembah Manchuria. Dikenang di Korea sebagai kemenangan terbesar mereka, pertempuran ini dipamerkan di Gedung Kemerdekaan.
