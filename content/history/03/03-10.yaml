- id: 2017-president-removed-from-office
  year: 2017
  calendar: gregorian
  placeIds: [tour-775394, tour-264133]
  source:
    dataset: enwiki-day-page
    reference: '03-10'
  texts:
    ko:
      title: 첫 대통령 파면
      summary: 헌법재판소가 재판관 전원 일치로 박근혜 대통령의 탄핵을 인용해, 헌정사상 처음으로 대통령이 파면되었습니다. 그 겨울 광화문광장에서는 주말마다 촛불 집회가 열렸고, 인근에서는 탄핵 반대 집회가 이어졌습니다.
    en:
      title: A president is removed from office
      summary: The Constitutional Court unanimously upheld the impeachment of Park Geun-hye, the first time it had removed a South Korean president. All that winter, weekend candlelight rallies had filled Gwanghwamun Square, while her supporters held their own rallies nearby.
    ja:
      title: 初の大統領罷免
      summary: 憲法裁判所が全員一致で朴槿恵大統領の弾劾を認め、韓国で初めて大統領が罷免されました。その冬、光化門広場では週末ごとにろうそく集会が開かれ、近くでは弾劾反対の集会も続きました。
    zh-Hans:
      title: 总统首次被罢免
      summary: 宪法法院一致通过对朴槿惠的弹劾案，这是韩国总统首次被罢免。那个冬天，光化门广场每逢周末都有烛光集会，她的支持者也在附近持续集会。
    es:
      title: Una presidenta es destituida
      summary: El Tribunal Constitucional confirmó por unanimidad la destitución de Park Geun-hye, la primera de un presidente surcoreano. Durante aquel invierno, vigilias con velas llenaron cada fin de semana la Plaza Gwanghwamun, mientras sus partidarios se manifestaban cerca.
    pt:
      title: Uma presidente é destituída
      summary: O Tribunal Constitucional confirmou por unanimidade o impeachment de Park Geun-hye, a primeira destituição de um presidente sul-coreano. Naquele inverno, vigílias com velas lotaram a Praça Gwanghwamun nos fins de semana, enquanto seus apoiadores se manifestavam ali perto.
    vi:
      title: Tổng thống bị phế truất
      summary: Tòa án Hiến pháp nhất trí chấp thuận luận tội Park Geun-hye, lần đầu tiên một tổng thống Hàn Quốc bị phế truất. Suốt mùa đông ấy, các cuộc thắp nến cuối tuần phủ kín Quảng trường Gwanghwamun, còn người ủng hộ bà tập hợp gần đó.
    th:
      title: ประธานาธิบดีถูกถอดถอน
      summary: ศาลรัฐธรรมนูญมีมติเอกฉันท์ถอดถอนพัคกึนฮเย นับเป็นประธานาธิบดีเกาหลีใต้คนแรกที่พ้นตำแหน่งด้วยวิธีนี้ ตลอดฤดูหนาวนั้นมีการชุมนุมจุดเทียนเต็มจัตุรัสควังฮวามุนทุกสุดสัปดาห์ ขณะที่ผู้สนับสนุนเธอชุมนุมอยู่ใกล้กัน
    id:
      title: Presiden dimakzulkan
      summary: Mahkamah Konstitusi dengan suara bulat mengukuhkan pemakzulan Park Geun-hye, pertama kalinya seorang presiden Korea Selatan diberhentikan. Sepanjang musim dingin itu, aksi lilin akhir pekan memenuhi Alun-alun Gwanghwamun, sementara pendukungnya berunjuk rasa di dekatnya.
- id: 1938-ahn-chang-ho-dies
  year: 1938
  calendar: gregorian
  placeIds: [tour-130152]
  source:
    dataset: kowiki-article
    reference: 안창호
  texts:
    ko:
      title: 도산 안창호 순국
      summary: 교육자이자 임시정부의 지도자였던 도산 안창호가 서울의 병원에서 세상을 떠났습니다. 서대문형무소에 거듭 갇혀 건강을 잃고 병보석으로 나온 지 석 달도 되지 않은 때였습니다.
    en:
      title: Ahn Chang-ho dies
      summary: Ahn Chang-ho, the educator known as Dosan who helped to lead Korea's government in exile, died in a Seoul hospital. He had been released on medical bail less than three months earlier from Seodaemun Prison, where his health had collapsed.
    ja:
      title: 安昌浩が死去
      summary: 教育者で臨時政府の指導者でもあった島山安昌浩が、ソウルの病院で亡くなりました。西大門刑務所で健康を損ない、病気で保釈されてから3か月もたっていませんでした。
    zh-Hans:
      title: 岛山安昌浩逝世
      summary: 教育家、临时政府领导人岛山安昌浩在首尔的医院去世。他在西大门刑务所身体被拖垮，获准保外就医还不到三个月。
    es:
      title: Muere Ahn Chang-ho
      summary: Ahn Chang-ho, el educador conocido como Dosan y dirigente del Gobierno coreano en el exilio, murió en un hospital de Seúl. Menos de tres meses antes había salido por enfermedad de la Prisión de Seodaemun, donde perdió la salud.
    pt:
      title: Morre Ahn Chang-ho
      summary: Ahn Chang-ho, o educador conhecido como Dosan e dirigente do governo coreano no exílio, morreu num hospital de Seul. Menos de três meses antes, fora solto sob fiança, por doença, da Prisão de Seodaemun, onde perdeu a saúde.
    vi:
      title: Ahn Chang-ho qua đời
      summary: Ahn Chang-ho, nhà giáo dục hiệu Dosan và là một lãnh đạo của chính phủ lưu vong, qua đời tại một bệnh viện ở Seoul. Chưa đầy ba tháng trước, ông được tại ngoại chữa bệnh từ Nhà tù Seodaemun, nơi sức khỏe ông suy sụp.
    th:
      title: อันชางโฮถึงแก่กรรม
      summary: อันชางโฮ นักการศึกษานามโทซันและผู้นำคนหนึ่งของรัฐบาลพลัดถิ่นเกาหลี ถึงแก่กรรมที่โรงพยาบาลในโซล เขาเพิ่งได้ประกันตัวเพราะป่วยไม่ถึงสามเดือนจากเรือนจำซอแดมุน ที่ซึ่งสุขภาพของเขาทรุดลง
    id:
      title: Ahn Chang-ho wafat
      summary: Ahn Chang-ho, pendidik bergelar Dosan yang ikut memimpin pemerintah Korea di pengasingan, wafat di sebuah rumah sakit Seoul. Belum tiga bulan sebelumnya ia dibebaskan karena sakit dari Penjara Seodaemun, tempat kesehatannya hancur.
