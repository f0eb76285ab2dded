- id: 1951-january-fourth-retreat
  year: 1951
  calendar: gregorian
  placeIds: [tour-1608530, tour-130431]
  source:
    dataset: enwiki-day-page
    reference: '01-04'
  texts:
    ko:
      title: '1·4 후퇴'
      summary: 중국군과 북한군이 서울을 점령하면서 수많은 사람이 한겨울 피란길에 올랐습니다. 정부는 다시 부산으로 내려갔고, 당시의 대통령 관저는 지금 임시수도기념관이 되었습니다.
    en:
      title: The January Fourth Retreat
      summary: Chinese and North Korean forces took Seoul, and vast crowds of refugees fled south in the depth of winter. The government withdrew to Busan again, where the president's wartime residence is now the Provisional Capital Memorial Hall.
    ja:
      title: '1・4後退'
      summary: 中国軍と北朝鮮軍がソウルを占領し、大勢の人々が真冬に南へ避難しました。政府は再び釜山に移り、当時の大統領官邸は現在、臨時首都記念館になっています。
    zh-Hans:
      title: 一四后撤
      summary: 中国军队和朝鲜人民军占领首尔，大批民众在严冬中南下避难。韩国政府再次迁往釜山，当时的总统官邸如今是临时首都纪念馆。
    es:
      title: La retirada del 4 de enero
      summary: Las fuerzas chinas y norcoreanas tomaron Seúl y multitudes de refugiados huyeron al sur en pleno invierno. El Gobierno volvió a replegarse a Busan, donde la residencia presidencial de entonces es hoy el Memorial de la Capital Provisional.
    pt:
      title: A retirada de 4 de janeiro
      summary: Forças chinesas e norte-coreanas tomaram Seul, e multidões de refugiados fugiram para o sul em pleno inverno. O governo recuou de novo para Busan, onde a residência presidencial da época é hoje o Memorial da Capital Provisória.
    vi:
      title: Cuộc rút lui ngày 4 tháng 1
      summary: Quân Trung Quốc và Triều Tiên chiếm Seoul, khiến đông đảo người dân phải chạy nạn về phía nam giữa mùa đông. Chính phủ lại rút về Busan, nơi dinh tổng thống thời đó nay là Nhà tưởng niệm Thủ đô Lâm thời.
    th:
      title: การถอยทัพ 4 มกราคม
      summary: กองทัพจีนและเกาหลีเหนือยึดกรุงโซล ผู้คนจำนวนมหาศาลต้องอพยพลงใต้กลางฤดูหนาว รัฐบาลถอยไปปูซานอีกครั้ง และบ้านพักประธานาธิบดีในเวลานั้นปัจจุบันคือหออนุสรณ์เมืองหลวงชั่วคราว
    id:
      title: Pengunduran 4 Januari
      summary: Pasukan Tiongkok dan Korea Utara merebut Seoul, dan gelombang besar pengungsi bergerak ke selatan di tengah musim dingin. Pemerintah kembali mundur ke Busan, tempat kediaman presiden saat itu kini menjadi Balai Peringatan Ibu Kota Sementara.
